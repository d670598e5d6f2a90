import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Button } from './Button';
import { Quin, type QuinPose } from './Quin';
import { Typography } from './Typography';

const MAX_WIDTH = 320;
const MAX_MASCOT_SIZE = 200;

interface EmptyStateProps {
  pose: QuinPose;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  pose,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { windowHeight, textScale } = useScreenMetrics();
  return (
    <View style={[styles.container, { maxWidth: MAX_WIDTH * textScale }]}>
      <View style={styles.mascotCircle}>
        <Quin pose={pose} size={Math.min(MAX_MASCOT_SIZE, windowHeight / 4)} />
      </View>
      <Typography variant="heading" role="heading" align="center">
        {title}
      </Typography>
      <Typography color={colors.textSecondary} align="center">
        {message}
      </Typography>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  mascotCircle: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  action: { marginTop: spacing.md },
});
