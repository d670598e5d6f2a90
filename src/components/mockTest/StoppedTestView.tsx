import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { getTrack } from '../../catalog/tracks';
import { colors, spacing } from '../../config/theme';
import { countAnswered, countFlagged } from '../../domain/mockTest/answers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSave } from '../../hooks/useSave';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDuration } from '../../i18n/formatters';
import type { AnswerSheet, MockTestSession } from '../../store/MockTestSession';
import { discardMockTest } from '../../store/mockTestThunks';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { GradientBackdrop } from '../common/GradientBackdrop';
import { IconButton } from '../common/IconButton';
import { SaveErrorNotice } from '../common/Notice';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { StatsCard } from '../common/StatsCard';
import { Typography } from '../common/Typography';
import { DiscardDialog } from './DiscardDialog';
import { SaveErrorRow } from './SaveErrorRow';

const MAX_MASCOT_SIZE = 210;
const MASCOT_TO_WINDOW_RATIO = 0.24;

interface StoppedTestViewProps {
  session: MockTestSession;
  answerSheet: AnswerSheet;
  /** An expired test stays on screen only until its submission is saved. */
  reason: 'paused' | 'expired';
  hasSaveFailed: boolean;
  onDiscarded(): void;
}

/** Replaces the question whenever the timer is stopped. */
export function StoppedTestView({
  session,
  answerSheet,
  reason,
  hasSaveFailed,
  onDiscarded,
}: StoppedTestViewProps): ReactElement {
  const { t } = useTranslation(['mockTest', 'common']);
  const navigation = useRootNavigation();
  const { windowHeight, textScale } = useScreenMetrics();
  const { save, hasSaveFailed: hasDiscardFailed } = useSave();
  const [isDialogVisible, setDialogVisible] = useState(false);
  const { id, trackId, answers, flags } = answerSheet;
  const track = getTrack(trackId);
  const remainingSeconds = session.getRemainingSeconds();
  const isPaused = reason === 'paused';
  const title = t(`stopped.${reason}.title`);
  useAnnouncement(title);

  async function discardTest(): Promise<void> {
    setDialogVisible(false);
    const { saved } = await save(discardMockTest(id));
    if (saved) {
      onDiscarded();
    }
  }

  const header = (
    <HeaderBar>
      <Typography
        variant="subheading"
        color={colors.textInverse}
        maxFontScale={MAX_HEADER_FONT_SCALE}
        style={styles.testName}
      >
        {track.mockLabel}
      </Typography>
      {isPaused && (
        <IconButton
          variant="inverse"
          label={t('stopped.discard')}
          icon={TrashIcon}
          onPress={() => setDialogVisible(true)}
        />
      )}
    </HeaderBar>
  );
  const footer = (
    <ScreenFooter isTransparent>
      {isPaused && hasSaveFailed ? (
        <SaveErrorRow isInverse onRetry={session.saveDraft} />
      ) : (
        (hasSaveFailed || hasDiscardFailed) && <SaveErrorNotice />
      )}
      {(isPaused || hasSaveFailed) && (
        <ButtonRow>
          <Button
            variant="inverse"
            label={t('stopped.leave')}
            onPress={navigation.goBack}
          />
          <Button
            variant="accent"
            label={t(isPaused ? 'resume' : 'tryAgain')}
            onPress={isPaused ? session.startTimer : session.submitTest}
          />
        </ButtonRow>
      )}
    </ScreenFooter>
  );

  return (
    <Screen
      isNarrow
      backdrop={<GradientBackdrop competitionId={track.competitionId} />}
      header={header}
      footer={footer}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          <Quin
            pose={isPaused ? 'resting' : 'encouraging'}
            size={Math.min(
              MAX_MASCOT_SIZE,
              (windowHeight * MASCOT_TO_WINDOW_RATIO) / textScale,
            )}
          />
          <Typography
            variant="title"
            role="heading"
            align="center"
            color={colors.textInverse}
            maxFontScale={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Typography>
          <Typography align="center" color={colors.textInverseSecondary}>
            {t(`stopped.${reason}.message`)}
          </Typography>
        </View>
        <StatsCard
          statistics={[
            {
              value: formatDuration(remainingSeconds),
              label: t('stopped.timeLeft'),
            },
            {
              value: t('common:ratio', {
                value: countAnswered(answers),
                total: answers.length,
              }),
              label: t('stopped.answered'),
            },
            { value: String(countFlagged(flags)), label: t('stopped.flagged') },
          ]}
        />
      </ScreenScrollView>
      <DiscardDialog
        visible={isDialogVisible}
        answers={answers}
        remainingSeconds={remainingSeconds}
        confirmLabel={t('discardDialog.confirm')}
        onConfirm={discardTest}
        onCancel={() => setDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  testName: { flex: 1, paddingLeft: spacing.xs },
  content: { justifyContent: 'center' },
  message: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
});
