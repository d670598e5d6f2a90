import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { MISSION_LENGTH } from '../../domain/missions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { useTodayMission } from '../../hooks/useTodayMission';
import {
  selectCompletedDates,
  selectStreak,
} from '../../store/missionSelectors';
import { selectToday } from '../../store/sessionSelectors';
import type { CompetitionId } from '../../types/content';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressRing } from '../common/ProgressRing';
import { Typography } from '../common/Typography';

interface MissionCardProps {
  competitionId: CompetitionId;
}

export function MissionCard({ competitionId }: MissionCardProps): ReactElement {
  const { t } = useTranslation(['start', 'common', 'practice']);
  const navigation = useRootNavigation();
  const mission = useTodayMission(competitionId);
  const streak = useFocusedSelector(selectStreak);
  const today = useFocusedSelector(selectToday);
  const isStreakExtended =
    useFocusedSelector(selectCompletedDates).includes(today);
  const answeredCount = mission?.answeredCount ?? 0;
  const remainingCount = MISSION_LENGTH - answeredCount;

  const buildSubtitle = (): string => {
    if (mission?.status === 'done') {
      return t('home.mission.done', {
        correctCount: mission.correctCount,
        total: MISSION_LENGTH,
      });
    }
    if (isStreakExtended) {
      return t('home.mission.streakKept', { count: remainingCount });
    }
    return streak === 0
      ? t('home.mission.startStreak', { count: remainingCount })
      : t('home.mission.extendStreak', {
          count: remainingCount,
          streak: streak + 1,
        });
  };
  const openLabel = t(
    answeredCount === 0 ? 'home.mission.start' : 'home.mission.continue',
  );

  return (
    <Card>
      <View style={styles.summary}>
        <View
          accessible
          role="progressbar"
          aria-label={t('home.mission.progressLabel', {
            answeredCount,
            total: MISSION_LENGTH,
          })}
        >
          <ProgressRing
            progress={answeredCount / MISSION_LENGTH}
            size={68}
            thickness={8}
            color={colors.correctIcon}
          >
            <Typography variant="subheading" maxFontScale={1.2}>
              {t('common:ratio', {
                value: answeredCount,
                total: MISSION_LENGTH,
              })}
            </Typography>
          </ProgressRing>
        </View>
        <View style={styles.titles}>
          <Typography variant="heading" role="heading">
            {t('home.mission.title')}
          </Typography>
          <Typography variant="caption" color={colors.textSecondary}>
            {buildSubtitle()}
          </Typography>
        </View>
      </View>
      <Button
        label={
          remainingCount === 0
            ? t('practice:summary.keepPracticing')
            : openLabel
        }
        onPress={() => navigation.navigate('Mission')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
