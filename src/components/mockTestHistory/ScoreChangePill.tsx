import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EqualIcon from 'lucide-react-native/icons/equal';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { tones } from '../../config/theme';
import { getChangeDirection } from '../../domain/mockTestReview/scores';
import { Pill } from '../common/Pill';

const APPEARANCES = {
  higher: { icon: TrendingUpIcon, tone: tones.correct },
  equal: { icon: EqualIcon, tone: tones.neutral },
  lower: { icon: TrendingDownIcon, tone: tones.neutral },
};

interface ScoreChangePillProps {
  /** In points. */
  change: number;
  /** The formatted date of the score that `change` is measured from. */
  sinceDate?: string;
}

export function ScoreChangePill({
  change,
  sinceDate,
}: ScoreChangePillProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const direction = getChangeDirection(change);
  const amount = Math.abs(change);
  const label =
    sinceDate === undefined
      ? t(`change.${direction}`, { amount })
      : t(`change.${direction}Since`, { amount, date: sinceDate });
  return <Pill label={label} {...APPEARANCES[direction]} />;
}
