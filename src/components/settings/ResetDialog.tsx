import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import {
  borderWidths,
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  textVariants,
} from '../../config/theme';
import { matchesConfirmation } from '../../domain/confirmation';
import { useSave } from '../../hooks/useSave';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { resetRecords } from '../../store/resetThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SaveErrorNotice } from '../common/Notice';
import { Typography } from '../common/Typography';

interface ResetDialogProps {
  onClose(): void;
}

/** Open while it is mounted. A successful reset returns the app to onboarding, which unmounts it. */
export function ResetDialog({ onClose }: ResetDialogProps): ReactElement {
  const { t } = useTranslation('settings');
  const { textScale } = useScreenMetrics();
  const { save, hasSaveFailed } = useSave();
  const [input, setInput] = useState('');
  const [isResetting, setResetting] = useState(false);
  const word = t('reset.confirmationWord');
  const fieldLabel = t('reset.fieldLabel', { word });
  const canReset = matchesConfirmation(input, word) && !isResetting;

  async function confirmReset(): Promise<void> {
    if (!canReset) {
      return;
    }
    Keyboard.dismiss();
    setResetting(true);
    await save(resetRecords());
    setResetting(false);
  }

  function closeDialog(): void {
    // A reset that has started cannot be canceled.
    if (!isResetting) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      visible
      isDestructive
      title={t('reset.dialogTitle')}
      message={t('reset.message')}
      confirmLabel={t(isResetting ? 'reset.inProgress' : 'reset.confirm')}
      isConfirmDisabled={!canReset}
      onConfirm={confirmReset}
      onCancel={closeDialog}
    >
      <View style={styles.field}>
        <Typography variant="captionBold">{fieldLabel}</Typography>
        <TextInput
          accessibilityLabel={fieldLabel}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={confirmReset}
          returnKeyType="done"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          allowFontScaling={false}
          disableFullscreenUI
          style={[
            styles.input,
            { fontSize: textVariants.choice.fontSize * textScale },
          ]}
        />
      </View>
      {hasSaveFailed && !isResetting && <SaveErrorNotice />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: borderWidths.regular,
    borderColor: colors.iconMuted,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.bold,
  },
});
