import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { colors, tones } from '../../config/theme';
import {
  MIN_TREND_TEST_COUNT,
  type SkillHistory,
} from '../../domain/mockTestReview/skillTrends';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';
import { Typography } from '../common/Typography';

const TREND_APPEARANCES = [
  { trend: 'improving', icon: TrendingUpIcon, tone: tones.correct },
  { trend: 'persistentLoss', icon: RepeatIcon, tone: tones.warning },
] as const;

interface SkillTrendSummaryProps {
  histories: readonly SkillHistory[];
  testCount: number;
}

export function SkillTrendSummary({
  histories,
  testCount,
}: SkillTrendSummaryProps): ReactElement {
  const { t } = useTranslation(['mockTestResult', 'common']);
  if (histories.every(({ trend }) => trend === null)) {
    return (
      <Typography variant="caption" color={colors.textSecondary}>
        {testCount < MIN_TREND_TEST_COUNT
          ? t('skills.tooFewTests', { count: MIN_TREND_TEST_COUNT })
          : t('skills.noTrend')}
      </Typography>
    );
  }
  return (
    <>
      {TREND_APPEARANCES.map(({ trend, icon, tone }) => {
        const skillNames = histories
          .filter(history => history.trend === trend)
          .map(({ skill }) => t(`common:skills.${skill}`));
        return (
          skillNames.length > 0 && (
            <SummaryRow
              key={trend}
              title={t(`skills.trends.${trend}`)}
              subtitle={skillNames.join(', ')}
              leading={<IconTile icon={icon} tone={tone} size={40} />}
            />
          )
        );
      })}
    </>
  );
}
