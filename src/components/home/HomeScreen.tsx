import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveTrack } from '../../store/settingsSelectors';
import { Grid } from '../common/Grid';
import { HeroScreen } from '../common/HeroScreen';
import { DestinationGrid } from './DestinationGrid';
import { HomeHero } from './HomeHero';
import { MissionCard } from './MissionCard';
import { NextLessonCard } from './NextLessonCard';
import { ResumeMockTestCards } from './ResumeMockTestCards';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactElement {
  const track = useAppSelector(selectActiveTrack);
  const { isTwoPane, gap } = useScreenMetrics();
  return (
    <HeroScreen
      competitionId={track.competitionId}
      hero={<HomeHero track={track} />}
    >
      <Grid columnCount={isTwoPane ? 2 : 1}>
        <View style={{ gap }}>
          <MissionCard competitionId={track.competitionId} />
          <ResumeMockTestCards />
          <NextLessonCard />
          {isTwoPane && <WeekCard />}
        </View>
        <View style={{ gap }}>
          <DestinationGrid track={track} />
          {!isTwoPane && <WeekCard />}
        </View>
      </Grid>
    </HeroScreen>
  );
}
