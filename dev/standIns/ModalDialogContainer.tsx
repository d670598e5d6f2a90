import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../src/config/theme';
import { useScreenMetrics } from '../../src/hooks/useScreenMetrics';
import type { DialogContainerProps } from '../../src/platform/adapters';

const MAX_WIDTH = 380;

export function ModalDialogContainer({
  visible,
  onDismiss,
  children,
}: DialogContainerProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  return (
    <Modal transparent visible={visible} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          accessibilityRole="none"
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.card, { maxWidth: MAX_WIDTH * layoutScale }]}>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
