import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AwardIcon from 'lucide-react-native/icons/award';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import FlameIcon from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { getCompetition } from '../../catalog/tracks';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useFocusedSelector } from '../../hooks/useStore';
import { useTodayMission } from '../../hooks/useTodayMission';
import { selectStreak } from '../../store/missionSelectors';
import type { Track } from '../../types/content';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Quin } from '../common/Quin';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

const MAX_EMBLEM_SIZE = 170;
const EMBLEM_TO_WINDOW_RATIO = 0.31;
const MASCOT_TO_EMBLEM_RATIO = 0.76;

interface HomeHeroProps {
  track: Track;
}

export function HomeHero({ track }: HomeHeroProps): ReactElement {
  const { t } = useTranslation('start');
  const navigation = useRootNavigation();
  const { windowWidth } = useScreenMetrics();
  const streak = useFocusedSelector(selectStreak);
  const isMissionDone = useTodayMission(track.competitionId)?.status === 'done';
  const emblemSize = Math.min(
    MAX_EMBLEM_SIZE,
    windowWidth * EMBLEM_TO_WINDOW_RATIO,
  );
  const lightText = {
    color: colors.textInverse,
    maxFontScale: MAX_HEADER_FONT_SCALE,
  };

  return (
    <View style={styles.hero}>
      <View style={styles.controls}>
        <SpringPressable
          label={t('home.streakLabel', { count: streak })}
          onPress={() => navigation.navigate('Progress')}
          style={[styles.pill, styles.streak]}
        >
          <Icon
            glyph={FlameIcon}
            size={20}
            color={colors.accent}
            fill={streak > 0 ? colors.accent : undefined}
          />
          <Typography variant="subheading" {...lightText}>
            {t('home.streak', { count: streak })}
          </Typography>
        </SpringPressable>
        <IconButton
          variant="inverse"
          label={t('home.badges')}
          icon={AwardIcon}
          onPress={() => navigation.navigate('Badges')}
        />
        <IconButton
          variant="inverse"
          label={t('home.settings')}
          icon={SettingsIcon}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.banner}>
        <View style={styles.titles}>
          <Typography
            variant="title"
            role="heading"
            color={colors.textInverse}
            maxFontScale={1}
          >
            {getCompetition(track.competitionId).name}
          </Typography>
          <SpringPressable
            label={t('home.changeTrack', { track: track.label })}
            onPress={() => navigation.navigate('TrackPicker')}
            style={styles.pill}
          >
            <Typography
              variant="captionBold"
              {...lightText}
              style={styles.trackLabel}
            >
              {track.label}
            </Typography>
            <Icon
              glyph={ChevronDownIcon}
              size={18}
              color={colors.textInverse}
            />
          </SpringPressable>
        </View>
        <View style={[styles.mascot, { marginRight: -emblemSize / 3 }]}>
          <Quin
            pose={isMissionDone ? 'celebrating' : 'greeting'}
            size={emblemSize * MASCOT_TO_EMBLEM_RATIO}
          />
        </View>
        <Artwork name={`emblem-${track.competitionId}`} size={emblemSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.sm },
  controls: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInverse,
  },
  streak: { marginRight: 'auto', paddingRight: spacing.lg },
  trackLabel: { flexShrink: 1, paddingLeft: spacing.xs },
  banner: { flexDirection: 'row', alignItems: 'flex-end' },
  titles: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  mascot: { zIndex: 1, marginBottom: -spacing.xs },
});
