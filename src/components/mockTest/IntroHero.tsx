import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCompetition } from '../../catalog/tracks';
import { colors, spacing, tones } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { Track } from '../../types/content';
import { Artwork } from '../common/Artwork';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

const MAX_EMBLEM_SIZE = 130;
const EMBLEM_TO_WINDOW_RATIO = 0.34;

interface IntroHeroProps {
  track: Track;
}

export function IntroHero({ track }: IntroHeroProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const { windowWidth } = useScreenMetrics();
  const { name } = getCompetition(track.competitionId);
  // Empty for a competition whose tracks all share one test.
  const levelLabel = track.mockLabel.replace(name, '').trim();
  return (
    <View style={styles.hero}>
      <View style={styles.titles}>
        <Typography variant="title" color={colors.textInverse} maxFontScale={1}>
          {name}
        </Typography>
        <Pill tone={tones.accent} label={levelLabel || t('intro.fullTest')} />
      </View>
      <Artwork
        name={`emblem-${track.competitionId}`}
        size={Math.min(MAX_EMBLEM_SIZE, windowWidth * EMBLEM_TO_WINDOW_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
