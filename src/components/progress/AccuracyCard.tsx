import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPETITIONS, getCompetition, TRACKS } from '../../catalog/tracks';
import { colors, competitionGradients } from '../../config/theme';
import { getTally, MIN_ACCURACY_ATTEMPTS } from '../../domain/accuracy';
import { useFocusedSelector } from '../../hooks/useStore';
import {
  selectCompetitionTallies,
  selectTrackTallies,
} from '../../store/accuracySelectors';
import { selectActiveTrack } from '../../store/settingsSelectors';
import { Artwork } from '../common/Artwork';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Typography } from '../common/Typography';
import { AccuracyRow } from './AccuracyRow';
import { SkillAccuracyRows } from './SkillAccuracyRows';

const VIEWS = ['competition', 'track', 'concept'] as const;
const EMBLEM_SIZE = 48;

function CompetitionAccuracyRows(): ReactElement[] {
  const tallies = useFocusedSelector(selectCompetitionTallies);
  return COMPETITIONS.map(({ id, name }) => (
    <AccuracyRow
      key={id}
      title={name}
      tally={getTally(tallies, id)}
      barColor={competitionGradients[id][1]}
      leading={<Artwork name={`emblem-${id}`} size={EMBLEM_SIZE} />}
    />
  ));
}

/** Lists the active track and each track that has an attempt. */
function TrackAccuracyRows(): ReactElement[] {
  const tallies = useFocusedSelector(selectTrackTallies);
  const activeTrack = useFocusedSelector(selectActiveTrack);
  const tracks = TRACKS.filter(
    ({ id }) => tallies.has(id) || id === activeTrack.id,
  );
  return tracks.map(({ id, label, competitionId }) => (
    <AccuracyRow
      key={id}
      overline={getCompetition(competitionId).name}
      title={label}
      tally={getTally(tallies, id)}
      barColor={competitionGradients[competitionId][1]}
      leading={<Artwork name={`emblem-${competitionId}`} size={EMBLEM_SIZE} />}
    />
  ));
}

export function AccuracyCard(): ReactElement {
  const { t } = useTranslation('progress');
  const [view, setView] = useState<(typeof VIEWS)[number]>('competition');
  return (
    <Card>
      <Typography variant="heading" role="heading">
        {t('accuracy.title')}
      </Typography>
      <SegmentedControl
        options={VIEWS.map(value => ({
          value,
          label: t(`accuracy.views.${value}`),
        }))}
        selectedValue={view}
        onSelect={setView}
      />
      {view === 'competition' && <CompetitionAccuracyRows />}
      {view === 'track' && <TrackAccuracyRows />}
      {view === 'concept' && <SkillAccuracyRows />}
      <Typography variant="caption" color={colors.textSecondary}>
        {t('accuracy.note', { count: MIN_ACCURACY_ATTEMPTS })}
      </Typography>
    </Card>
  );
}
