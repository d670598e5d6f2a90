import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CircleSlashIcon from 'lucide-react-native/icons/circle-slash-2';
import EraserIcon from 'lucide-react-native/icons/eraser';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { colors, radii, spacing, tones } from '../../config/theme';
import { getAnswerStatus } from '../../domain/mockTest/answers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

interface AnswerToolsProps {
  answer: string | null;
  /** Absent for a question without choices. */
  onCrossOut?(): void;
  onClear(): void;
}

interface CrossOutPromptProps {
  onDone(): void;
}

/** The row keeps its height in every state, so that the keypad does not move. */
export function AnswerTools({
  answer,
  onCrossOut,
  onClear,
}: AnswerToolsProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const status = getAnswerStatus(answer);
  return (
    <View style={styles.row}>
      {onCrossOut !== undefined && (
        <Button
          variant="plain"
          size="small"
          label={t('tools.crossOut')}
          icon={CircleSlashIcon}
          onPress={onCrossOut}
        />
      )}
      {status === 'invalid' && (
        <View style={styles.invalidMark}>
          <Pill
            icon={TriangleAlertIcon}
            tone={tones.warning}
            label={t('tools.invalidAnswer')}
          />
        </View>
      )}
      <Button
        variant="plain"
        size="small"
        label={t('tools.clear')}
        icon={EraserIcon}
        disabled={status === 'empty'}
        onPress={onClear}
        style={[styles.clearButton, status === 'empty' && styles.dimmed]}
      />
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
        maxFontScale={1.2}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  invalidMark: { flexShrink: 1 },
  clearButton: { marginLeft: 'auto', backgroundColor: colors.transparent },
  dimmed: { opacity: 0.45 },
  prompt: {
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  promptText: { flex: 1 },
  doneButton: { paddingHorizontal: spacing.xl },
});
