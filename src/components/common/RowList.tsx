import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, spacing } from '../../config/theme';

interface RowListProps {
  children: ReactNode;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Stacks rows with a divider between each two. */
export function RowList({ children }: RowListProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View style={styles.list}>
      {Children.map(rows, (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  divider: { height: borderWidths.regular, backgroundColor: colors.border },
});
