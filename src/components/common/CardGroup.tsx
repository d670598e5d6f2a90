import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Typography } from './Typography';

interface CardGroupProps {
  title: string;
  children: ReactNode;
}

/** Cards under a small heading. */
export function CardGroup({ title, children }: CardGroupProps): ReactElement {
  const { gap } = useScreenMetrics();
  return (
    <View>
      <Typography
        variant="overline"
        role="heading"
        color={colors.textSecondary}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { padding: spacing.xs, paddingBottom: spacing.sm },
});
