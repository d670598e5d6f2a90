import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COMPETITIONS, TRACKS } from '../../catalog/tracks';
import { colors } from '../../config/theme';
import { listCompetitionsForGrade } from '../../domain/gradeSuggestion';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useTrackSelection } from '../../hooks/useTrackSelection';
import type { Competition, CompetitionId } from '../../types/content';
import { Button } from '../common/Button';
import { FilterChips } from '../common/FilterChips';
import { Grid } from '../common/Grid';
import { SaveErrorNotice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Typography } from '../common/Typography';
import { CompetitionCard } from './CompetitionCard';

const GRADES = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns every competition, with those that have a track for `grade` first. */
function sortCompetitions(grade: number | null): Competition[] {
  const matches =
    grade === null ? [] : listCompetitionsForGrade(COMPETITIONS, TRACKS, grade);
  return [...new Set([...matches, ...COMPETITIONS])];
}

export function TrackPickerScreen(): ReactElement {
  const { t } = useTranslation(['start', 'common']);
  const { selectedTrack, selectTrack, confirmTrack, hasSaveFailed } =
    useTrackSelection();
  const [grade, setGrade] = useState<number | null>(null);
  const [expandedId, setExpandedId] = useState<CompetitionId | undefined>(
    selectedTrack?.competitionId,
  );
  const { isTwoPane, gap } = useScreenMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const competitions = sortCompetitions(grade);
  const gradeOptions = [
    { value: null, label: t('tracks.anyGrade') },
    ...GRADES.map(value => ({
      value,
      label: t('common:grade', { grade: value }),
    })),
  ];

  const scrollToCardIfExpanded = (
    competitionId: CompetitionId,
    event: LayoutChangeEvent,
  ): void => {
    // Scrolling to a card that is in view would only hide the grade filter.
    const isInView = isTwoPane || competitionId === competitions[0].id;
    if (competitionId === expandedId && !isInView) {
      scrollRef.current?.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: !isMotionReduced,
      });
    }
  };

  const cards = competitions.map(competition => (
    <CompetitionCard
      key={competition.id}
      competition={competition}
      grade={grade}
      selectedTrackId={selectedTrack?.id ?? null}
      isExpanded={competition.id === expandedId}
      onToggle={() =>
        setExpandedId(
          competition.id === expandedId ? undefined : competition.id,
        )
      }
      onSelectTrack={selectTrack}
      onLayout={event => scrollToCardIfExpanded(competition.id, event)}
    />
  ));
  const footer = (
    <ScreenFooter>
      {hasSaveFailed && <SaveErrorNotice />}
      <Button
        label={
          selectedTrack
            ? t('tracks.confirm', { track: selectedTrack.label })
            : t('tracks.confirmWithoutTrack')
        }
        disabled={selectedTrack === null}
        onPress={confirmTrack}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader title={t('tracks.title')} />} footer={footer}>
      <ScreenScrollView ref={scrollRef}>
        <FilterChips
          wrapsOnTablet
          options={gradeOptions}
          selectedValue={grade}
          onSelect={setGrade}
        />
        {isTwoPane ? (
          <Grid columnCount={2}>
            <View style={{ gap }}>{cards.slice(0, cards.length / 2)}</View>
            <View style={{ gap }}>{cards.slice(cards.length / 2)}</View>
          </Grid>
        ) : (
          cards
        )}
        <Typography
          variant="caption"
          color={colors.textSecondary}
          align="center"
        >
          {t('tracks.progressKept')}
        </Typography>
      </ScreenScrollView>
    </Screen>
  );
}
