import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../config/theme';
import { RichTextStyleContext } from './richTextStyle';

const INDENT_EM = 1.5;

interface ListItemProps {
  children: ReactNode;
}

interface ListMarkerProps {
  text: string;
  /** The gap that the parent row adds after the marker. */
  columnGap?: number;
}

export function ListItem({ children }: ListItemProps): ReactElement {
  const { fontSize } = useContext(RichTextStyleContext);
  return <View style={{ paddingLeft: INDENT_EM * fontSize }}>{children}</View>;
}

/** Hangs in the indent as part of the first line, so that it shares that line's axis. */
export function ListMarker({
  text,
  columnGap = 0,
}: ListMarkerProps): ReactElement {
  const { color, fontSize, lineHeight } = useContext(RichTextStyleContext);
  const width = INDENT_EM * fontSize;
  const positionStyle = { width, marginLeft: -width, marginRight: -columnGap };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.marker, positionStyle, { color, fontSize, lineHeight }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  marker: { flexShrink: 0, fontFamily: fonts.bold, textAlign: 'center' },
});
