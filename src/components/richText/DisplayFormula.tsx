import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RenderHTMLSource } from 'react-native-render-html';
import { parseFormula } from '../../domain/richText/formulas';
import type { Span } from '../../domain/richText/spans';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { FormulaScrollView } from './FormulaScrollView';
import { InlineContent } from './InlineContent';
import { RichTextStyleContext } from './richTextStyle';

interface DisplayFormulaProps {
  span: Span;
}

/** A formula centered on its own line. `MathElement` draws its MathML. */
export function DisplayFormula({ span }: DisplayFormulaProps): ReactElement {
  const style = useContext(RichTextStyleContext);
  const { windowWidth } = useScreenMetrics();
  const formula = parseFormula(span);
  if (!formula.isValid) {
    return <InlineContent spans={[span]} />;
  }
  return (
    <RichTextStyleContext
      value={span.isBold ? { ...style, isBold: true } : style}
    >
      <View style={styles.line}>
        <FormulaScrollView>
          <RenderHTMLSource
            source={{ html: formula.mathMl }}
            contentWidth={windowWidth}
          />
        </FormulaScrollView>
      </View>
    </RichTextStyleContext>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
});
