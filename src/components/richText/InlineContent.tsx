import { useContext, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type AccessibilityProps,
  type TextStyle,
} from 'react-native';
import type { Span } from '../../domain/richText/spans';
import { SPACE_WIDTH_EM } from '../../domain/richText/symbols';
import { FormulaScrollView } from './FormulaScrollView';
import { createRow, isTextRun, padBox, type Fragment } from './layout/boxes';
import {
  joinShortWords,
  layOutSpan,
  MAX_UNBROKEN_WIDTH,
  splitIntoWords,
} from './layout/paragraphLayout';
import { isSymbolRun, mergeRuns } from './layout/textRuns';
import { ListMarker } from './ListItem';
import { renderBox, renderRuns } from './renderBox';
import {
  getMathFont,
  RichTextStyleContext,
  type RichTextStyle,
} from './richTextStyle';

const FORMULA_LEADING_EM = 0.16;

interface InlineContentProps {
  spans: Span[];
  listMarker?: string;
  accessibilityProps?: AccessibilityProps;
}

/** Pads the word equally above and below its axis, so that centering it aligns it with the text. */
function renderMathWord(
  word: Fragment[],
  style: RichTextStyle,
  key: number,
): ReactElement {
  const box = createRow(word, getMathFont(style, false));
  const leading = Math.round(FORMULA_LEADING_EM * style.fontSize);
  const extent = Math.max(
    box.ascent + leading,
    box.descent + leading,
    style.lineHeight / 2,
  );
  const element = renderBox(padBox(box, extent, extent), style.color, key);
  return box.estimatedWidth > MAX_UNBROKEN_WIDTH ? (
    <FormulaScrollView key={key}>{element}</FormulaScrollView>
  ) : (
    element
  );
}

/**
 * Text with inline formulas: one `Text` if every formula is flat, and otherwise a
 * wrapping row of words, because Android and iOS misplace a `View` inside a `Text`.
 */
export function InlineContent({
  spans,
  listMarker,
  accessibilityProps,
}: InlineContentProps): ReactElement {
  const style = useContext(RichTextStyleContext);
  const { color, fontFamily, fontSize, lineHeight, align } = style;
  const textStyle: TextStyle = {
    color,
    fontFamily,
    fontSize,
    lineHeight,
    textAlign: align,
  };
  const fragments = spans.flatMap(span => layOutSpan(span, style));

  if (fragments.every(isTextRun)) {
    const text = (
      <Text
        {...accessibilityProps}
        allowFontScaling={false}
        style={[styles.text, textStyle]}
      >
        {renderRuns(mergeRuns(fragments), fontFamily)}
      </Text>
    );
    return listMarker ? (
      <View style={styles.markedText}>
        <ListMarker text={listMarker} />
        {text}
      </View>
    ) : (
      text
    );
  }

  const columnGap = SPACE_WIDTH_EM * fontSize;
  return (
    <View
      {...accessibilityProps}
      style={[styles.words, styles[align], { columnGap }]}
    >
      {listMarker && <ListMarker text={listMarker} columnGap={columnGap} />}
      {joinShortWords(splitIntoWords(fragments), style).map((word, index) => {
        if (word === 'lineBreak') {
          return <View key={index} style={styles.lineBreak} />;
        }
        if (!word.every(isTextRun) || word.some(isSymbolRun)) {
          return renderMathWord(word, style, index);
        }
        return (
          <Text key={index} allowFontScaling={false} style={textStyle}>
            {renderRuns(mergeRuns(word), fontFamily)}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  markedText: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  lineBreak: { width: '100%' },
  left: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
});
