import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { Typography } from './Typography';

interface SummaryRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

/** A row that states a finding and opens nothing. */
export function SummaryRow({
  title,
  subtitle,
  leading,
}: SummaryRowProps): ReactElement {
  return (
    <View accessible aria-label={`${title}, ${subtitle}`} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
