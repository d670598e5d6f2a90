import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BookOpenIcon from 'lucide-react-native/icons/book-open-text';
import ChartIcon from 'lucide-react-native/icons/chart-column-big';
import RotateIcon from 'lucide-react-native/icons/rotate-ccw';
import TimerIcon from 'lucide-react-native/icons/timer';
import { CONCEPT_SUMMARIES } from '../../catalog/concepts';
import { skillColors, tones } from '../../config/theme';
import { calculateAccuracy } from '../../domain/accuracy';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectOverallTally } from '../../store/accuracySelectors';
import { selectOpenMissedItems } from '../../store/attemptSelectors';
import { selectCompletedLessonIds } from '../../store/lessonSelectors';
import { selectBestMockAttempt } from '../../store/mockTestHistorySelectors';
import type { Track } from '../../types/content';
import { Grid } from '../common/Grid';
import { DestinationTile } from './DestinationTile';

interface DestinationGridProps {
  track: Track;
}

export function DestinationGrid({ track }: DestinationGridProps): ReactElement {
  const { t } = useTranslation('start');
  const navigation = useRootNavigation();
  const { isSingleColumn, isTwoPane } = useScreenMetrics();
  const bestAttempt = useFocusedSelector(state =>
    selectBestMockAttempt(state, track.id),
  );
  const finishedLessonCount = useFocusedSelector(selectCompletedLessonIds).size;
  const missedCount = useFocusedSelector(selectOpenMissedItems).length;
  const accuracy = calculateAccuracy(useFocusedSelector(selectOverallTally));

  return (
    <Grid columnCount={isSingleColumn || isTwoPane ? 1 : 2}>
      <DestinationTile
        title={t('home.mockTest')}
        subtitle={
          bestAttempt
            ? t('home.mockTestBest', {
                score: bestAttempt.score,
                maxScore: bestAttempt.maxScore,
              })
            : t('home.mockTestLength', { minutes: track.mockMinutes })
        }
        icon={TimerIcon}
        tone={tones.primary}
        onPress={() => navigation.navigate('MockTestIntro')}
      />
      <DestinationTile
        title={t('home.lessons')}
        subtitle={
          finishedLessonCount > 0
            ? t('home.lessonsFinished', { count: finishedLessonCount })
            : t('home.lessonsAvailable', { count: CONCEPT_SUMMARIES.length })
        }
        icon={BookOpenIcon}
        tone={skillColors.probability}
        onPress={() => navigation.navigate('LessonLibrary')}
      />
      <DestinationTile
        title={t('home.review')}
        subtitle={
          missedCount > 0
            ? t('home.reviewCount', { count: missedCount })
            : t('home.reviewEmpty')
        }
        icon={RotateIcon}
        tone={skillColors.counting}
        onPress={() => navigation.navigate('Review')}
      />
      <DestinationTile
        title={t('home.progress')}
        subtitle={
          accuracy === null
            ? t('home.progressEmpty')
            : t('home.progressAccuracy', { accuracy: formatAccuracy(accuracy) })
        }
        icon={ChartIcon}
        tone={tones.correct}
        onPress={() => navigation.navigate('Progress')}
      />
    </Grid>
  );
}
