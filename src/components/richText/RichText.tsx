import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type TextVariant } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { RichTextSource } from '../../types/content';
import { renderMarkdown } from './renderMarkdown';
import {
  createRichTextStyle,
  RichTextStyleContext,
  type RichTextStyle,
} from './richTextStyle';

const BLOCK_GAP_EM = 0.6;

interface RichTextProps {
  source: RichTextSource;
  variant?: TextVariant;
  color?: string;
  align?: RichTextStyle['align'];
}

/** Markdown with LaTeX, as described in docs/math-markup.md. */
export const RichText = memo(function UnmemoizedRichText({
  source,
  variant = 'body',
  color = colors.text,
  align = 'left',
}: RichTextProps): ReactElement {
  const { textScale } = useScreenMetrics();
  const style = createRichTextStyle(variant, textScale, color, align);
  return (
    <RichTextStyleContext value={style}>
      <View
        style={[
          styles.blocks,
          { gap: Math.round(BLOCK_GAP_EM * style.fontSize) },
        ]}
      >
        {renderMarkdown(source)}
      </View>
    </RichTextStyleContext>
  );
});

const styles = StyleSheet.create({
  blocks: { flexShrink: 1, maxWidth: '100%' },
});
