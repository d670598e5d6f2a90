import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EraserIcon from 'lucide-react-native/icons/eraser';
import FlagIcon from 'lucide-react-native/icons/flag';
import CircleSlashIcon from 'lucide-react-native/icons/circle-slash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
  tones,
} from '../../config/theme';
import { getAnswerStatus } from '../../domain/mockTest/answers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Button } from '../common/Button';
import { Icon, type IconGlyph } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

/** Keeps the tools on one row, so that the answer input does not move when they change. */
const MAX_FONT_SCALE = 1.2;

interface ToolButtonProps {
  label: string;
  icon: IconGlyph;
  /** Makes the button a switch. */
  isOn?: boolean;
  isStretched?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface QuestionToolsProps {
  answer: string | null;
  isFlagged: boolean;
  onToggleFlag(): void;
  /** Absent for a question without choices. */
  onCrossOut?(): void;
  onClear(): void;
}

interface CrossOutPromptProps {
  onDone(): void;
}

function ToolButton({
  label,
  icon,
  isOn,
  isStretched = false,
  disabled = false,
  onPress,
}: ToolButtonProps): ReactElement {
  const haptics = useHaptics();
  const { isTablet } = useScreenMetrics();
  const color = isOn ? colors.text : colors.textSecondary;
  return (
    <SpringPressable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[
        styles.tool,
        isStretched && styles.stretchedTool,
        isOn && styles.activeTool,
        disabled && styles.disabledTool,
        { minHeight: isTablet ? sizes.buttonHeight : sizes.touchTarget },
      ]}
    >
      <Icon
        glyph={icon}
        size={17}
        color={color}
        fill={isOn ? color : undefined}
      />
      <Typography
        variant="captionBold"
        color={color}
        maxFontScale={MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

function InvalidAnswerMark(): ReactElement {
  const { t } = useTranslation('mockTest');
  return (
    <View style={styles.invalidMark}>
      <Icon glyph={TriangleAlertIcon} size={17} color={tones.warning.text} />
      <Typography
        variant="captionBold"
        color={tones.warning.text}
        maxFontScale={1}
        style={styles.invalidText}
      >
        {t('tools.invalidAnswer')}
      </Typography>
    </View>
  );
}

export function QuestionTools({
  answer,
  isFlagged,
  onToggleFlag,
  onCrossOut,
  onClear,
}: QuestionToolsProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const hasChoices = onCrossOut !== undefined;
  return (
    <View style={styles.row}>
      <ToolButton
        label={t('tools.flag')}
        icon={FlagIcon}
        isOn={isFlagged}
        isStretched={hasChoices}
        onPress={onToggleFlag}
      />
      {hasChoices && (
        <ToolButton
          label={t('tools.crossOut')}
          icon={CircleSlashIcon}
          isStretched
          onPress={onCrossOut}
        />
      )}
      <ToolButton
        label={t('tools.clear')}
        icon={EraserIcon}
        isStretched={hasChoices}
        disabled={answer === null}
        onPress={onClear}
      />
      {getAnswerStatus(answer) === 'invalid' && <InvalidAnswerMark />}
    </View>
  );
}

/** Replaces the tools while a tap on a choice crosses it out. */
export function CrossOutPrompt({ onDone }: CrossOutPromptProps): ReactElement {
  const { t } = useTranslation(['mockTest', 'common']);
  const prompt = t('tools.crossOutPrompt');
  useAnnouncement(prompt);
  return (
    <View style={[styles.row, styles.prompt]}>
      <Typography
        variant="captionBold"
        color={colors.textInverse}
        maxFontScale={MAX_FONT_SCALE}
        style={styles.promptText}
      >
        {prompt}
      </Typography>
      <Button
        variant="inverse"
        size="small"
        label={t('common:done')}
        onPress={onDone}
        style={styles.doneButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  stretchedTool: { flexGrow: 1, paddingHorizontal: spacing.sm },
  activeTool: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accent,
  },
  disabledTool: { opacity: 0.45 },
  invalidMark: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  invalidText: { flexShrink: 1 },
  prompt: {
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  promptText: { flex: 1 },
  doneButton: { paddingHorizontal: spacing.xl },
});
