import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../../config/theme';
import {
  type Equation,
  type EquationTerm,
  formatNumber,
} from '../../../domain/widgets/equation';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import { Typography } from '../../common/Typography';
import { getSpokenEquation, PHRASE_NAMESPACES } from './spokenEquation';
import { WIDGET_TONES } from './widgetTones';

/** A drag changes the equation many times; only the value on which it rests is announced. */
const ANNOUNCEMENT_DELAY_MS = 400;

const TERM_GAP = 5;

interface TermViewProps {
  term: EquationTerm;
  /** The enclosing chip's text color. */
  chipColor?: string;
}

function TermView({ term, chipColor }: TermViewProps): ReactNode {
  const { t } = useTranslation(PHRASE_NAMESPACES);
  const color = chipColor ?? colors.text;
  if (typeof term !== 'object') {
    return (
      <Typography variant="choice" color={color} style={styles.shrinkable}>
        {typeof term === 'number' ? formatNumber(term) : term}
      </Typography>
    );
  }
  switch (term.kind) {
    case 'chip': {
      const { text, tint } = WIDGET_TONES[term.tone];
      return (
        <View style={[styles.chip, { backgroundColor: tint }]}>
          {term.atoms.map((atom, index) => (
            <TermView key={index} term={atom} chipColor={text} />
          ))}
        </View>
      );
    }
    case 'fraction':
      return (
        <View style={styles.fraction}>
          <Typography variant="bodyBold" color={color}>
            {term.numerator}
          </Typography>
          <View style={[styles.fractionBar, { backgroundColor: color }]} />
          <Typography variant="bodyBold" color={color}>
            {term.denominator}
          </Typography>
        </View>
      );
    case 'power':
      return (
        <View style={styles.power}>
          <Typography variant="choice" color={color}>
            {term.base}
          </Typography>
          <Typography variant="overline" color={color}>
            {term.exponent}
          </Typography>
        </View>
      );
    case 'phrase':
      return (
        <Typography
          variant={chipColor ? 'choice' : 'body'}
          color={chipColor ?? colors.textSecondary}
          style={styles.shrinkable}
        >
          {t(term.key, term.values)}
        </Typography>
      );
  }
}

interface LiveEquationProps {
  equation: Equation;
  /** Joins the equation's announcement, because a second announcement would interrupt it. */
  announcementSuffix?: string;
}

export function LiveEquation({
  equation,
  announcementSuffix,
}: LiveEquationProps): ReactNode {
  const { t } = useTranslation(PHRASE_NAMESPACES);
  const { textScale } = useScreenMetrics();
  const spokenText = getSpokenEquation(equation, t);
  const announcement = announcementSuffix
    ? `${spokenText}. ${announcementSuffix}`
    : spokenText;
  const announcedText = useRef(announcement);
  // The height never decreases, so the controls below stay in place while a row wraps and unwraps.
  const [minHeight, setMinHeight] = useState(0);

  useEffect(() => {
    if (announcement === announcedText.current) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      announcedText.current = announcement;
      AccessibilityInfo.announceForAccessibility(announcement);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [announcement]);

  return (
    <View
      accessible
      role="math"
      aria-label={spokenText}
      style={[styles.rows, { minHeight }]}
      onLayout={event =>
        setMinHeight(Math.floor(event.nativeEvent.layout.height))
      }
    >
      {equation.map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, { columnGap: TERM_GAP * textScale }]}
        >
          {row.map((term, termIndex) => (
            <TermView key={termIndex} term={term} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { justifyContent: 'center', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  shrinkable: { flexShrink: 1, textAlign: 'center' },
  fraction: { alignItems: 'center', minWidth: spacing.lg },
  fractionBar: { alignSelf: 'stretch', height: borderWidths.regular },
  power: { flexDirection: 'row', alignItems: 'flex-start' },
});
