import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCompetition, getTrack, TRACKS } from '../../catalog/tracks';
import { colors } from '../../config/theme';
import { suggestNextTrack } from '../../domain/suggestions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Artwork } from '../common/Artwork';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EnterTransition } from '../common/EnterTransition';
import { Typography } from '../common/Typography';

interface DeckFinishedCardProps {
  trackId: string;
}

export function DeckFinishedCard({
  trackId,
}: DeckFinishedCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  const track = getTrack(trackId);
  const nextTrack = suggestNextTrack(track, TRACKS);
  const message = nextTrack
    ? t('deckFinished.messageWithNext', {
        track: track.label,
        nextTrack: `${getCompetition(nextTrack.competitionId).name} ${nextTrack.label}`,
      })
    : t('deckFinished.message', { track: track.label });

  return (
    <Card tone="selected">
      <EnterTransition effect="scale" style={styles.emblem}>
        <Artwork name={`emblem-${track.competitionId}`} size={96} />
      </EnterTransition>
      <Typography
        variant="heading"
        role="heading"
        color={colors.primary}
        align="center"
      >
        {t('deckFinished.title')}
      </Typography>
      <Typography align="center">{message}</Typography>
      <Button
        variant="secondary"
        size="small"
        label={t('deckFinished.chooseTrack')}
        onPress={() => navigation.navigate('TrackPicker')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center' },
});
