import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
} from '../../config/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { SelectionProps } from './selection';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

interface FilterChipsProps<Value> extends SelectionProps<Value> {
  /** Shows every option at once on a tablet. Use it for a short, fixed list. */
  wrapsOnTablet?: boolean;
}

/** A row of filters that scrolls sideways; on a phone, out to the edges of the screen. */
export function FilterChips<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  wrapsOnTablet = false,
}: FilterChipsProps<Value>): ReactElement {
  const haptics = useHaptics();
  const { isTablet } = useScreenMetrics();

  function renderChip({
    value,
    label,
  }: (typeof options)[number]): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <SpringPressable
        key={String(value)}
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={() => {
          haptics.playSelection();
          onSelect(value);
        }}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Typography
          variant="subheading"
          color={isSelected ? colors.textInverse : colors.text}
          maxFontScale={1.3}
        >
          {label}
        </Typography>
      </SpringPressable>
    );
  }

  if (isTablet && wrapsOnTablet) {
    return (
      <View role="radiogroup" style={[styles.row, styles.wrappedRow]}>
        {options.map(renderChip)}
      </View>
    );
  }
  // Virtualized, because Review has an option for each concept.
  return (
    <FlatList
      horizontal
      data={options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item }) => renderChip(item)}
      windowSize={7}
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, !isTablet && styles.fullWidth]}
      contentContainerStyle={[styles.row, !isTablet && styles.fullWidthRow]}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap' },
  fullWidthRow: { paddingHorizontal: spacing.lg },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
});
