import { screen } from '@testing-library/react-native';
import { getPlainText } from '../../src/domain/richText/plainText';
import { getSpokenText } from '../../src/domain/richText/spokenText';

/** Returns the paragraph that shows `source`. Only a paragraph with math has a spoken label. */
export function getByRichText(source) {
  return (
    screen.queryByLabelText(getSpokenText(source)) ??
    screen.getByText(getPlainText(source))
  );
}
