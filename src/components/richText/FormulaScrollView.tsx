import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import MoveHorizontalIcon from 'lucide-react-native/icons/move-horizontal';
import { colors, radii, spacing } from '../../config/theme';
import { Icon } from '../common/Icon';

/** Absorbs the rounding of the two measured widths. */
const OVERFLOW_TOLERANCE = 1;

interface FormulaScrollViewProps {
  children: ReactNode;
}

/** Takes the width of a formula that fits. Otherwise scrolls it, and shows that part of it is hidden. */
export function FormulaScrollView({
  children,
}: FormulaScrollViewProps): ReactElement {
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth > frameWidth + OVERFLOW_TOLERANCE;
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        style={styles.scrollView}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={width => setContentWidth(width)}
      >
        {children}
      </ScrollView>
      {isOverflowing && (
        <View style={styles.overflowIndicator}>
          <Icon glyph={MoveHorizontalIcon} size={16} color={colors.primary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  scrollView: { flexGrow: 0 },
  overflowIndicator: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radii.sm,
    backgroundColor: colors.primaryTint,
  },
});
