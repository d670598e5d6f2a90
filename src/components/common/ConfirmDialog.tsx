import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAdapters } from '../../platform/AdaptersContext';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DoubleTapOverlay } from './DoubleTapOverlay';
import { Typography } from './Typography';

const MAX_WINDOW_HEIGHT_RATIO = 0.75;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { DialogContainer } = useAdapters();
  const { windowHeight } = useScreenMetrics();
  return (
    <DialogContainer visible={visible} onDismiss={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[
          styles.scrollView,
          { maxHeight: windowHeight * MAX_WINDOW_HEIGHT_RATIO },
        ]}
        contentContainerStyle={styles.content}
      >
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
        <Typography color={colors.textSecondary}>{message}</Typography>
        {children}
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
        <DoubleTapOverlay />
      </ScrollView>
    </DialogContainer>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md },
});
