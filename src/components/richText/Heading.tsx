import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Paragraph } from './Paragraph';
import { createRichTextStyle, RichTextStyleContext } from './richTextStyle';

interface HeadingProps {
  inlineSource: string;
  isFirstBlock: boolean;
}

export function Heading({
  inlineSource,
  isFirstBlock,
}: HeadingProps): ReactElement {
  const { color, align } = useContext(RichTextStyleContext);
  const { textScale } = useScreenMetrics();
  return (
    <RichTextStyleContext
      value={createRichTextStyle('heading', textScale, color, align)}
    >
      <View style={[styles.heading, !isFirstBlock && styles.laterHeading]}>
        <Paragraph inlineSource={inlineSource} role="heading" />
      </View>
    </RichTextStyleContext>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.xs },
  laterHeading: { marginTop: spacing.sm },
});
