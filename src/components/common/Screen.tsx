import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../config/theme';
import { ContentFrameContext } from './contentFrame';

interface ScreenProps {
  header?: ReactNode;
  /** A `ScreenFooter`. */
  footer?: ReactNode;
  /** A `GradientBackdrop`. It lies under the status bar, which turns light. */
  backdrop?: ReactNode;
  /** Keeps a single centered column on a tablet in landscape. */
  isNarrow?: boolean;
  /** A `ScreenScrollView`, `ScrollPanes`, or a list styled by `useScrollContentStyle`. */
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  isNarrow = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const frame = useMemo(() => ({ isNarrow, hasFooter }), [isNarrow, hasFooter]);
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ContentFrameContext value={frame}>
      <View style={styles.screen}>
        <StatusBar barStyle={backdrop ? 'light-content' : 'dark-content'} />
        {backdrop}
        <View style={[styles.body, insetStyle]}>
          {header}
          {children}
        </View>
        {footer}
      </View>
    </ContentFrameContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
});
