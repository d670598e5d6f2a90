import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type ColorPair } from '../../config/theme';
import { Icon, type IconGlyph } from './Icon';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  /** One of `tones` or `skillColors`. */
  tone?: ColorPair;
  icon?: IconGlyph;
}

/** A short status label. It is not pressable. */
export function Pill({
  label,
  tone = tones.primary,
  icon,
}: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.tint }]}>
      {icon && <Icon glyph={icon} size={15} color={tone.text} />}
      <Typography
        variant="captionBold"
        color={tone.text}
        maxFontScale={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
