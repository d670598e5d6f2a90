import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { Card } from './Card';
import { Typography } from './Typography';

interface Statistic {
  value: string;
  label: string;
  icon?: ReactNode;
}

interface StatsCardProps {
  statistics: readonly Statistic[];
}

export function StatsCard({ statistics }: StatsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {statistics.map(({ value, label, icon }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.statistic}
        >
          <View style={styles.value}>
            {icon}
            <Typography variant="heading">{value}</Typography>
          </View>
          <Typography
            variant="caption"
            color={colors.textSecondary}
            align="center"
          >
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
