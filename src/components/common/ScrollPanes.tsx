import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useContentFrameStyle, useScrollContentStyle } from './contentFrame';

interface ScrollPanesProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Receives the scroll view that contains `secondary`. */
  secondaryScrollRef?: Ref<ScrollView>;
  secondaryScrollProps?: ScrollViewProps;
}

/**
 * Two panes that scroll separately on a tablet in landscape, and one column
 * elsewhere. `secondary` keeps its state when the tablet rotates.
 */
export function ScrollPanes({
  primary,
  secondary,
  secondaryScrollRef,
  secondaryScrollProps,
}: ScrollPanesProps): ReactElement {
  const { isTwoPane, gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const columnStyle = useScrollContentStyle();
  const contentStyle = isTwoPane
    ? { gap, paddingBottom: columnStyle.paddingBottom }
    : { ...columnStyle, gap };

  return (
    <View style={isTwoPane ? [frameStyle, styles.panes] : styles.pane}>
      {isTwoPane && (
        <ScrollView style={styles.pane} contentContainerStyle={contentStyle}>
          {primary}
        </ScrollView>
      )}
      <ScrollView
        {...secondaryScrollProps}
        ref={secondaryScrollRef}
        keyboardShouldPersistTaps="handled"
        style={styles.pane}
        contentContainerStyle={contentStyle}
      >
        {!isTwoPane && primary}
        {secondary}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
});
