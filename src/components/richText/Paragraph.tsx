import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../../config/theme';
import { memoizeByString } from '../../domain/memoize';
import {
  isFormulaSpan,
  parseSpans,
  type Span,
} from '../../domain/richText/spans';
import { describeSpans } from '../../domain/richText/spokenText';
import { DisplayFormula } from './DisplayFormula';
import { InlineContent } from './InlineContent';

interface ParagraphProps {
  inlineSource: string;
  listMarker?: string;
  role?: 'heading';
}

/** Removes the spaces and line breaks at both ends of `spans`. */
function trimSpans(spans: Span[]): Span[] {
  const hasContent = spans.map(span => span.content.trim() !== '');
  return spans
    .slice(hasContent.indexOf(true), hasContent.lastIndexOf(true) + 1)
    .map((span, index) =>
      index === 0 ? { ...span, content: span.content.trimStart() } : span,
    );
}

/** Splits `spans` into sections, of which each display formula has its own. */
function splitIntoSections(spans: Span[]): Span[][] {
  const sections: Span[][] = [[]];
  for (const span of spans) {
    if (span.type === 'displayFormula') {
      sections.push([span], []);
    } else {
      sections[sections.length - 1].push(span);
    }
  }
  return sections.map(trimSpans).filter(section => section.length > 0);
}

const parseParagraph = memoizeByString(inlineSource => {
  const spans = parseSpans(inlineSource);
  return {
    spans,
    spokenLabel: spans.some(isFormulaSpan) ? describeSpans(spans) : undefined,
  };
});

/** The text of a paragraph, heading or list item, which a screen reader treats as one element. */
export function Paragraph({
  inlineSource,
  listMarker,
  role,
}: ParagraphProps): ReactElement {
  const { spans, spokenLabel } = parseParagraph(inlineSource);
  const accessibilityProps: AccessibilityProps = spokenLabel
    ? { role, accessible: true, 'aria-label': spokenLabel }
    : { role };

  if (!spans.some(span => span.type === 'displayFormula')) {
    return (
      <InlineContent
        spans={spans}
        listMarker={listMarker}
        accessibilityProps={accessibilityProps}
      />
    );
  }
  return (
    <View {...accessibilityProps} style={styles.sections}>
      {splitIntoSections(spans).map((section, index) =>
        section[0].type === 'displayFormula' ? (
          <DisplayFormula key={index} span={section[0]} />
        ) : (
          <InlineContent
            key={index}
            spans={section}
            listMarker={index === 0 ? listMarker : undefined}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
