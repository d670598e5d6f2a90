import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import FlagIcon from 'lucide-react-native/icons/flag';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { countAnswered } from '../../domain/mockTest/answers';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { AnswerSheet, MockTestSession } from '../../store/MockTestSession';
import { Button } from '../common/Button';
import { PressableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScreenFooter } from '../common/ScreenFooter';
import { Typography } from '../common/Typography';
import { SaveErrorRow } from './SaveErrorRow';

/** The window width, in units of unscaled text, that the answered count needs. */
const ANSWERED_COUNT_MIN_WIDTH = 355;

interface FinishButtonProps {
  onPress(): void;
}

interface RunnerFooterProps {
  session: MockTestSession;
  answerSheet: AnswerSheet;
  hasSaveFailed: boolean;
  onOpenSheet(): void;
}

/** Replaces Next on the last question. */
function FinishButton({ onPress }: FinishButtonProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const guardPress = useDoubleTapGuard();
  return (
    <Button
      label={t('runner.finish')}
      onPress={guardPress(onPress)}
      style={styles.fill}
    />
  );
}

export function RunnerFooter({
  session,
  answerSheet,
  hasSaveFailed,
  onOpenSheet,
}: RunnerFooterProps): ReactElement {
  const { t } = useTranslation(['mockTest', 'common']);
  const haptics = useHaptics();
  const { isTablet, windowWidth, textScale } = useScreenMetrics();
  const { answers, flags, currentQuestionIndex } = answerSheet;
  const answeredCount = countAnswered(answers);
  const total = answers.length;
  const isFirst = currentQuestionIndex === 0;
  const isLast = currentQuestionIndex === total - 1;
  const isFlagged = flags[currentQuestionIndex];
  const isCountVisible = windowWidth / textScale >= ANSWERED_COUNT_MIN_WIDTH;
  const buttonStyle = [styles.compactButton, isTablet && styles.tabletButton];

  return (
    <ScreenFooter>
      {hasSaveFailed && <SaveErrorRow onRetry={session.saveDraft} />}
      <View style={styles.row}>
        <PressableCard
          label={t('runner.previous')}
          disabled={isFirst}
          onPress={() => session.openQuestion(currentQuestionIndex - 1)}
          style={[buttonStyle, isFirst && styles.disabled]}
        >
          <Icon glyph={ChevronLeftIcon} color={colors.primary} />
        </PressableCard>
        <PressableCard
          role="switch"
          label={t('runner.flag')}
          aria-checked={isFlagged}
          onPress={() => {
            haptics.playSelection();
            session.toggleFlag();
          }}
          style={[buttonStyle, isFlagged && styles.flagged]}
        >
          <Icon
            glyph={FlagIcon}
            color={isFlagged ? colors.text : colors.primary}
            fill={isFlagged ? colors.text : undefined}
          />
        </PressableCard>
        <PressableCard
          label={t('grid.open', { answeredCount, total })}
          onPress={onOpenSheet}
          style={buttonStyle}
        >
          <Icon glyph={LayoutGridIcon} size={20} color={colors.primary} />
          {isCountVisible && (
            <Typography
              variant="bodyBold"
              color={colors.primary}
              maxFontScale={1.2}
            >
              {t('common:ratio', { value: answeredCount, total })}
            </Typography>
          )}
        </PressableCard>
        {isLast ? (
          <FinishButton onPress={onOpenSheet} />
        ) : (
          <Button
            label={t('runner.next')}
            onPress={() => session.openQuestion(currentQuestionIndex + 1)}
            style={styles.fill}
          />
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  compactButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
  },
  tabletButton: { paddingHorizontal: spacing.lg },
  flagged: { borderColor: colors.accentBorder, backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
});
