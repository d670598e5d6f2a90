import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Card, type CardTone } from './Card';
import { Quin, type QuinPose } from './Quin';

interface QuinCalloutProps {
  pose?: QuinPose;
  tone?: CardTone;
  children: ReactNode;
}

/** A card in which the mascot says something: a hint, a challenge or feedback. */
export function QuinCallout({
  pose = 'teaching',
  tone = 'notice',
  children,
}: QuinCalloutProps): ReactElement {
  const { isSingleColumn, gap } = useScreenMetrics();
  return (
    <Card
      tone={tone}
      style={[isSingleColumn ? styles.stacked : styles.row, { padding: gap }]}
    >
      <Quin pose={pose} size={68} />
      <View style={[styles.message, !isSingleColumn && styles.messageInRow]}>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { gap: spacing.xs },
  message: { gap: 2 },
  messageInRow: { flex: 1 },
});
