import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, colors, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { ContentFrameContext, useContentFrameStyle } from './contentFrame';

interface ScreenFooterProps {
  /** Lets a gradient backdrop show through. */
  isTransparent?: boolean;
  children: ReactNode;
}

/** Holds the screen's primary action above the bottom inset, under the second pane if there is one. */
export function ScreenFooter({
  isTransparent = false,
  children,
}: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTwoPane, gap } = useScreenMetrics();
  const { isNarrow } = useContext(ContentFrameContext);
  const frameStyle = useContentFrameStyle();
  const paddingStyle = {
    paddingTop: gap,
    paddingBottom: Math.max(insets.bottom, gap),
  };
  return (
    <View style={[!isTransparent && styles.surface, paddingStyle]}>
      <View style={frameStyle}>
        <View
          style={[styles.actions, isTwoPane && !isNarrow && styles.secondPane]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: borderWidths.regular,
  },
  actions: { gap: spacing.sm },
  secondPane: { width: '50%', alignSelf: 'flex-end', paddingLeft: spacing.md },
});
