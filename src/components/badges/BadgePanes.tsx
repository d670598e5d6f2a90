import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type {
  BadgeCollection,
  BadgeStatus,
} from '../../domain/badgeCollection';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import {
  useContentFrameStyle,
  useScrollContentStyle,
} from '../common/contentFrame';
import { BadgeMonthList } from './BadgeMonthList';
import { BadgeOverview } from './BadgeOverview';

interface BadgePanesProps {
  collection: BadgeCollection;
  onSelect(status: BadgeStatus): void;
}

/** The overview lies beside the months on a tablet in landscape, and above them elsewhere. */
export function BadgePanes(props: BadgePanesProps): ReactElement {
  const { isTwoPane, gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const contentStyle = useScrollContentStyle();
  const overview = <BadgeOverview {...props} />;

  if (!isTwoPane) {
    return (
      <BadgeMonthList
        {...props}
        header={overview}
        contentStyle={contentStyle}
      />
    );
  }
  const { paddingBottom } = contentStyle;
  return (
    <View style={[frameStyle, styles.panes]}>
      <ScrollView
        style={styles.pane}
        contentContainerStyle={{ gap, paddingBottom }}
      >
        {overview}
      </ScrollView>
      <View style={styles.pane}>
        <BadgeMonthList {...props} contentStyle={{ paddingBottom }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
});
