import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, skillColors, spacing } from '../../config/theme';
import {
  getCorrectRatio,
  tallyBySkill,
  tallyByTier,
  type QuestionTally,
} from '../../domain/mockTestReview/breakdowns';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Card } from '../common/Card';
import { MeterBar } from '../common/MeterBar';
import { Typography } from '../common/Typography';

/** Widths in units of unscaled text. */
const LABEL_WIDTH = 112;
const RATIO_WIDTH = 42;

interface TallyRowProps {
  label: string;
  /** Follows `label` in a lighter style. */
  note?: string;
  tally: QuestionTally;
  color: string;
}

interface BreakdownCardProps {
  questions: readonly ReviewQuestion[];
}

function TallyRow({ label, note, tally, color }: TallyRowProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const { textScale, isSingleColumn } = useScreenMetrics();
  const { correctCount, questionCount } = tally;
  const spokenTally = t('tally', { correctCount, questionCount });
  return (
    <View
      accessible
      aria-label={[label, note, spokenTally].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Typography
        variant="captionBold"
        style={
          isSingleColumn ? styles.fullWidth : { width: LABEL_WIDTH * textScale }
        }
      >
        {label}
        {note !== undefined && (
          <Typography variant="caption" color={colors.textSecondary}>
            {` ${note}`}
          </Typography>
        )}
      </Typography>
      <View style={styles.bar}>
        <MeterBar ratio={getCorrectRatio(tally)} color={color} />
      </View>
      <Typography
        variant="captionBold"
        align="right"
        style={{ minWidth: RATIO_WIDTH * textScale }}
      >
        {t('common:ratio', { value: correctCount, total: questionCount })}
      </Typography>
    </View>
  );
}

export function TierBreakdownCard({
  questions,
}: BreakdownCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const tallies = tallyByTier(questions);
  const isWeighted = tallies.some(({ tier }) => typeof tier === 'number');
  return (
    <Card>
      <Typography variant="subheading" role="heading">
        {t(isWeighted ? 'breakdown.byPoints' : 'breakdown.byDifficulty')}
      </Typography>
      {tallies.map(({ tier, firstPosition, lastPosition, ...tally }) => (
        <TallyRow
          key={tier}
          label={
            typeof tier === 'number'
              ? t('points', { count: tier })
              : t(`breakdown.bands.${tier}`)
          }
          note={t('breakdown.range', {
            count: tally.questionCount,
            firstPosition,
            lastPosition,
          })}
          tally={tally}
          color={colors.correctIcon}
        />
      ))}
    </Card>
  );
}

export function SkillBreakdownCard({
  questions,
}: BreakdownCardProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  return (
    <Card>
      <Typography variant="subheading" role="heading">
        {t('breakdown.bySkill')}
      </Typography>
      {tallyBySkill(questions).map(({ skill, ...tally }) => (
        <TallyRow
          key={skill}
          label={t(`common:skills.${skill}`)}
          tally={tally}
          color={skillColors[skill].text}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  fullWidth: { width: '100%' },
  bar: { flexGrow: 1, flexBasis: spacing.xxl },
});
