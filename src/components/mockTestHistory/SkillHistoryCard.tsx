import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTrack } from '../../catalog/tracks';
import {
  colors,
  radii,
  spacing,
  tones,
  type ColorPair,
} from '../../config/theme';
import {
  getCorrectRatio,
  isStrongTally,
  type QuestionTally,
} from '../../domain/mockTestReview/breakdowns';
import { getSubmissionDate } from '../../domain/mockTestReview/history';
import {
  listSkillHistories,
  type SkillHistory,
} from '../../domain/mockTestReview/skillTrends';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDate } from '../../i18n/formatters';
import { filterByLatestFormat } from '../../store/mockTestHistorySelectors';
import type { SubmittedMockAttempt } from '../../types/records';
import { MAX_CHART_FONT_SCALE } from '../charts/useChartMetrics';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Divider } from '../common/RowList';
import { Typography } from '../common/Typography';
import { SkillTrendSummary } from './SkillTrendSummary';

const MAX_TEST_COUNT = 5;
const LOW_RATIO = 0.5;
/** Widths in units of unscaled text. */
const LABEL_WIDTH = 96;
const MIN_INLINE_PANE_WIDTH = 340;

interface TableRowProps {
  label?: string;
  children: ReactNode;
}

interface SkillRowProps {
  history: SkillHistory;
  dates: readonly string[];
}

interface SkillHistoryCardProps {
  /** At least one, oldest first. */
  mockAttempts: readonly SubmittedMockAttempt[];
}

function getCellTone(tally: QuestionTally): ColorPair {
  if (tally.questionCount === 0) {
    return { text: colors.textSecondary, tint: colors.transparent };
  }
  if (isStrongTally(tally)) {
    return tones.correct;
  }
  return getCorrectRatio(tally) < LOW_RATIO ? tones.warning : tones.neutral;
}

/** Puts `label` beside the cells, or above them where the width is too small. */
function TableRow({ label, children }: TableRowProps): ReactElement {
  const { paneWidth, textScale } = useScreenMetrics();
  const isInline = paneWidth / textScale >= MIN_INLINE_PANE_WIDTH;
  return (
    <View style={isInline ? styles.inlineRow : styles.stackedRow}>
      <View style={isInline && { width: LABEL_WIDTH * textScale }}>
        {label !== undefined && (
          <Typography variant="captionBold">{label}</Typography>
        )}
      </View>
      <View style={[styles.cells, isInline && styles.fill]}>{children}</View>
    </View>
  );
}

function SkillRow({ history, dates }: SkillRowProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const label = t(`common:skills.${history.skill}`);
  const spokenCells = history.tallies.map((tally, index) =>
    t('skills.cell', {
      date: dates[index],
      result:
        tally.questionCount === 0
          ? t('skills.notTested')
          : t('tally', { ...tally }),
    }),
  );
  return (
    <View accessible aria-label={[label, ...spokenCells].join(', ')}>
      <TableRow label={label}>
        {history.tallies.map((tally, index) => {
          const tone = getCellTone(tally);
          return (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: tone.tint }]}
            >
              <Typography
                variant="captionBold"
                color={tone.text}
                maxFontScale={MAX_CHART_FONT_SCALE}
              >
                {tally.questionCount === 0
                  ? t('skills.emptyCell')
                  : t('common:ratio', {
                      value: tally.correctCount,
                      total: tally.questionCount,
                    })}
              </Typography>
            </View>
          );
        })}
      </TableRow>
    </View>
  );
}

/** A table of skills against the latest comparable tests, under the trends that it shows. */
export function SkillHistoryCard({
  mockAttempts,
}: SkillHistoryCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const recentAttempts =
    filterByLatestFormat(mockAttempts).slice(-MAX_TEST_COUNT);
  const { mockLabel } = getTrack(recentAttempts[0].trackId);
  const histories = listSkillHistories(recentAttempts);
  const dates = recentAttempts.map(mockAttempt =>
    formatDate(getSubmissionDate(mockAttempt), 'short'),
  );
  return (
    <Card>
      <CardHeading>
        {t('skills.scope', { mockLabel, count: dates.length })}
      </CardHeading>
      <SkillTrendSummary histories={histories} testCount={dates.length} />
      <Divider />
      <Typography variant="subheading" role="heading">
        {t('skills.title')}
      </Typography>
      <View style={styles.table}>
        <View aria-hidden>
          <TableRow>
            {dates.map((date, index) => (
              <Typography
                key={index}
                variant="overline"
                color={colors.textSecondary}
                align="center"
                maxFontScale={MAX_CHART_FONT_SCALE}
                style={styles.fill}
              >
                {date.replace(' ', '\n')}
              </Typography>
            ))}
          </TableRow>
        </View>
        {histories.map(history => (
          <SkillRow key={history.skill} history={history} dates={dates} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedRow: { paddingBottom: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
});
