import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FlameIcon from 'lucide-react-native/icons/flame';
import { colors } from '../../config/theme';
import { MISSION_LENGTH } from '../../domain/missions';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectBadges,
  selectMission,
  selectStreak,
} from '../../store/missionSelectors';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { StatsCard } from '../common/StatsCard';
import { NewBadgeCard } from './NewBadgeCard';
import { SummaryLayout } from './SummaryLayout';

export function MissionSummaryScreen({
  navigation,
  route,
}: ScreenProps<'MissionSummary'>): ReactElement {
  const { competitionId, date, earnedBadgeIds } = route.params;
  const { t } = useTranslation(['practice', 'common']);
  const correctCount = useAppSelector(
    state => selectMission(state, competitionId, date)?.correctCount ?? 0,
  );
  const streak = useAppSelector(selectStreak);
  const earnedBadges = useAppSelector(selectBadges).filter(badge =>
    earnedBadgeIds.includes(badge.id),
  );

  return (
    <SummaryLayout
      competitionId={competitionId}
      title={t(
        correctCount === MISSION_LENGTH
          ? 'summary.perfectTitle'
          : 'summary.missionTitle',
      )}
      correctCount={correctCount}
      problemCount={MISSION_LENGTH}
      actions={
        <>
          <Button
            variant="accent"
            label={t('summary.backToHome')}
            onPress={() => navigation.popTo('Home')}
          />
          <Button
            variant="inverse"
            label={t('summary.keepPracticing')}
            onPress={() => navigation.replace('DeckPractice')}
          />
        </>
      }
    >
      <StatsCard
        statistics={[
          {
            value: t('common:ratio', {
              value: correctCount,
              total: MISSION_LENGTH,
            }),
            label: t('summary.correct'),
          },
          {
            value: String(streak),
            label: t('summary.streak'),
            icon: (
              <Icon
                glyph={FlameIcon}
                size={20}
                color={colors.streak}
                fill={colors.streak}
              />
            ),
          },
          {
            value: String(MISSION_LENGTH - correctCount),
            label: t('summary.toReview'),
          },
        ]}
      />
      {earnedBadges.map(badge => (
        <NewBadgeCard key={badge.id} period={badge.period} />
      ))}
    </SummaryLayout>
  );
}
