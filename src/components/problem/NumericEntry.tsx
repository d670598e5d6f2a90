import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../config/theme';
import { formatNumericAnswer } from '../../domain/numericEntry';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Card } from '../common/Card';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Typography } from '../common/Typography';
import { TypesetNumber } from './TypesetNumber';

/** Fits a stacked fraction, so that the keys do not move while the student types. */
const ENTRY_HEIGHT = 64;

interface NumericEntryProps {
  entry: string;
  outcome?: 'correct' | 'incorrect';
  hasCaret: boolean;
}

export function NumericEntry({
  entry,
  outcome,
  hasCaret,
}: NumericEntryProps): ReactElement {
  const { t } = useTranslation('practice');
  const { textScale } = useScreenMetrics();
  const isEmpty = entry === '';
  return (
    <Card
      accessible
      aria-live="polite"
      aria-label={
        isEmpty
          ? t('keypad.placeholder')
          : t('keypad.entry', {
              answer: getSpokenText(formatNumericAnswer(entry)),
            })
      }
      tone={outcome ?? 'selected'}
      style={[styles.entry, { minHeight: ENTRY_HEIGHT * textScale }]}
    >
      {isEmpty ? (
        <Typography variant="problem" color={colors.textSecondary}>
          {t('keypad.placeholder')}
        </Typography>
      ) : (
        <TypesetNumber
          entry={entry}
          variant="entry"
          fractionVariant="choice"
          caret={hasCaret && <View style={styles.caret} />}
        />
      )}
      {outcome !== undefined && <OutcomeIcon outcome={outcome} size={24} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  caret: {
    width: borderWidths.regular,
    marginLeft: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.primary,
  },
});
