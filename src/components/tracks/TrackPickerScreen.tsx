import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COMPETITIONS } from '../../catalog/tracks';
import { colors } from '../../config/theme';
import { useTrackSelection } from '../../hooks/useTrackSelection';
import type { CompetitionId } from '../../types/content';
import { Button } from '../common/Button';
import { FilterChips } from '../common/FilterChips';
import { SaveErrorNotice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Typography } from '../common/Typography';
import { CompetitionCard } from './CompetitionCard';

const GRADES = [1, 2, 3, 4, 5, 6, 7, 8];

export function TrackPickerScreen(): ReactElement {
  const { t } = useTranslation(['start', 'common']);
  const { selectedTrack, selectTrack, confirmTrack, hasSaveFailed } =
    useTrackSelection();
  const [grade, setGrade] = useState<number | null>(null);
  const [expandedId, setExpandedId] = useState<CompetitionId | undefined>(
    selectedTrack?.competitionId,
  );
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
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
    // The first card is in view already, and scrolling would hide the grade filter.
    if (competitionId === expandedId && competitionId !== COMPETITIONS[0].id) {
      scrollRef.current?.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: !isMotionReduced,
      });
    }
  };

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
    <Screen
      isNarrow
      header={<ScreenHeader title={t('tracks.title')} />}
      footer={footer}
    >
      <ScreenScrollView ref={scrollRef}>
        <FilterChips
          wrapsOnTablet
          options={gradeOptions}
          selectedValue={grade}
          onSelect={setGrade}
        />
        {COMPETITIONS.map(competition => (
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
        ))}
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
