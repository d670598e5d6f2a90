import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { DialogContainerProps } from '../adapters';
import { useKeyboardHeight } from './useKeyboardHeight';

const MAX_CARD_WIDTH = 380;

export function DialogContainer({
  visible,
  onDismiss,
  children,
}: DialogContainerProps): ReactElement {
  const { windowWidth, windowHeight, layoutScale } = useScreenMetrics();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  const availableHeight =
    windowHeight - insets.top - insets.bottom - keyboardHeight;
  const cardLayout = {
    width: Math.min(windowWidth - 2 * spacing.lg, MAX_CARD_WIDTH * layoutScale),
    maxHeight: availableHeight - 2 * spacing.xl,
    // The library avoids the keyboard only on iOS, and Android does not resize an edge-to-edge window.
    marginBottom: Platform.OS === 'android' ? keyboardHeight : 0,
  };

  return (
    <Dialog.Container
      visible={visible}
      onBackdropPress={onDismiss}
      onRequestClose={onDismiss}
      useNativeDriver
      keyboardVerticalOffset={spacing.lg}
      contentStyle={[styles.card, cardLayout, !visible && styles.closingCard]}
      blurStyle={styles.iosBackground}
      headerStyle={styles.emptyHeader}
    >
      {children}
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 0,
    margin: 0,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The library keeps the card mounted for a 300 ms fade, in which a second tap would confirm again.
  closingCard: { pointerEvents: 'none' },
  iosBackground: { backgroundColor: colors.surface },
  emptyHeader: { margin: 0 },
});
