import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorPair } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { PressableCard } from '../common/Card';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';

const MIN_HEIGHT = 88;
/** In a narrower pane, a half-width tile has no room for its icon beside its labels. */
const SIDE_BY_SIDE_MIN_PANE_WIDTH = 350;

interface DestinationTileProps {
  title: string;
  subtitle: string;
  icon: IconGlyph;
  tone: ColorPair;
  onPress(): void;
}

export function DestinationTile({
  title,
  subtitle,
  icon,
  tone,
  onPress,
}: DestinationTileProps): ReactElement {
  const { isTablet, isSingleColumn, paneWidth, textScale } = useScreenMetrics();
  const isStacked =
    !isSingleColumn && paneWidth / textScale < SIDE_BY_SIDE_MIN_PANE_WIDTH;
  return (
    <PressableCard
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[
        styles.tile,
        !isTablet && styles.phoneTile,
        !isStacked && styles.row,
      ]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Typography>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: MIN_HEIGHT },
  phoneTile: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
});
