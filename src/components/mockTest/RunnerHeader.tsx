import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PauseIcon from 'lucide-react-native/icons/pause';
import { getTrack } from '../../catalog/tracks';
import { colors, radii, spacing, tones } from '../../config/theme';
import { getQuestionPoints } from '../../domain/mockTest/scoring';
import { findWarningMinutes } from '../../domain/mockTest/timing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { AnswerSheet, MockTestSession } from '../../store/MockTestSession';
import { EnterTransition } from '../common/EnterTransition';
import { IconButton } from '../common/IconButton';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';

/** The window width, in units of unscaled text, that the word "Question" needs. */
const FULL_TITLE_MIN_WIDTH = 355;

interface TimeWarningProps {
  minutes: number;
}

interface RunnerHeaderProps {
  session: MockTestSession;
  answerSheet: AnswerSheet;
  countdown: ReactElement;
}

/** Appears inside the header, so that it neither covers nor moves the question. */
function TimeWarning({ minutes }: TimeWarningProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const haptics = useHaptics();
  const message = t('countdown.warning', { count: minutes });
  useAnnouncement(message);
  useEffect(() => {
    haptics.playSelection();
  }, [haptics]);

  return (
    <EnterTransition style={styles.warning}>
      <Typography
        variant="captionBold"
        color={tones.accent.text}
        maxFontScale={1}
      >
        {message}
      </Typography>
    </EnterTransition>
  );
}

export function RunnerHeader({
  session,
  answerSheet,
  countdown,
}: RunnerHeaderProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const { windowWidth, textScale } = useScreenMetrics();
  const warningMinutes = useSyncExternalStore(session.subscribe, () =>
    findWarningMinutes(session.getRemainingSeconds()),
  );
  const { trackId, problemIds, currentQuestionIndex } = answerSheet;
  const { scoring } = getTrack(trackId);
  const titleValues = {
    position: currentQuestionIndex + 1,
    total: problemIds.length,
  };
  const fullTitle = t('runner.position', titleValues);
  const isNarrow = windowWidth / textScale < FULL_TITLE_MIN_WIDTH;
  useAnnouncement(fullTitle);

  return (
    <HeaderBar>
      <IconButton
        label={t('runner.pause')}
        icon={PauseIcon}
        onPress={session.pauseTimer}
      />
      <View style={styles.titles}>
        <Typography
          variant="subheading"
          role="heading"
          aria-label={fullTitle}
          maxFontScale={MAX_HEADER_FONT_SCALE}
        >
          {isNarrow ? t('runner.shortPosition', titleValues) : fullTitle}
        </Typography>
        {warningMinutes !== undefined && (
          <TimeWarning minutes={warningMinutes} />
        )}
        {warningMinutes === undefined && scoring.kind === 'weighted' && (
          <Typography
            variant="captionBold"
            color={colors.primary}
            maxFontScale={MAX_HEADER_FONT_SCALE}
          >
            {t('runner.points', {
              count: getQuestionPoints(scoring, currentQuestionIndex),
            })}
          </Typography>
        )}
      </View>
      {countdown}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, alignItems: 'flex-start' },
  warning: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
});
