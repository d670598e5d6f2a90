import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

interface ButtonRowProps {
  /** Gives most of the spare width to the last button. */
  endsWithPrimary?: boolean;
  children: ReactNode;
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({
  endsWithPrimary = false,
  children,
}: ButtonRowProps): ReactElement {
  const primaryIndex = endsWithPrimary ? Children.count(children) - 1 : -1;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child, childIndex) =>
          child && (
            <View
              style={[
                styles.cell,
                childIndex === primaryIndex && styles.primaryCell,
              ]}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  primaryCell: { flexGrow: 5 },
});
