import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useContentFrameStyle, useScrollContentStyle } from './contentFrame';
import { ScreenScrollView } from './ScreenScrollView';

interface ScrollPanesProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Receives the scroll view that contains `secondary`. */
  secondaryScrollRef?: Ref<ScrollView>;
}

/** Two panes that scroll separately on a tablet in landscape, and one column elsewhere. */
export function ScrollPanes({
  primary,
  secondary,
  secondaryScrollRef,
}: ScrollPanesProps): ReactElement {
  const { isTwoPane, gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const { paddingBottom } = useScrollContentStyle();

  if (!isTwoPane) {
    return (
      <ScreenScrollView ref={secondaryScrollRef}>
        {primary}
        {secondary}
      </ScreenScrollView>
    );
  }
  const paneContentStyle = { gap, paddingBottom };
  return (
    <View style={[frameStyle, styles.panes]}>
      <ScrollView style={styles.pane} contentContainerStyle={paneContentStyle}>
        {primary}
      </ScrollView>
      <ScrollView
        ref={secondaryScrollRef}
        style={styles.pane}
        contentContainerStyle={paneContentStyle}
      >
        {secondary}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
});
