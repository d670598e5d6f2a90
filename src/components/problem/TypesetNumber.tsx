import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  borderWidths,
  colors,
  spacing,
  type TextVariant,
} from '../../config/theme';
import { splitNumericEntry } from '../../domain/numericEntry';
import { Typography } from '../common/Typography';

interface TypesetNumberProps {
  /** Keypad input, which may be incomplete. */
  entry: string;
  variant: TextVariant;
  fractionVariant: TextVariant;
  color?: string;
  /** Drawn where the next character will appear. */
  caret?: ReactNode;
}

/** Draws `entry` with a stacked fraction, so that `1 1/2` cannot be read as `11/2`. */
export function TypesetNumber({
  entry,
  variant,
  fractionVariant,
  color = colors.text,
  caret,
}: TypesetNumberProps): ReactElement {
  const { prefix, fraction } = splitNumericEntry(entry);
  const renderPart = (
    text: string,
    partVariant: TextVariant,
    hasCaret: boolean,
  ): ReactElement => (
    <View style={styles.part}>
      <Typography variant={partVariant} color={color} maxFontScale={1.3}>
        {/* A no-break space keeps the height of an empty part. */}
        {text.replaceAll('-', '−') || '\u00A0'}
      </Typography>
      {hasCaret && caret}
    </View>
  );

  return (
    <View style={styles.number}>
      {renderPart(prefix, variant, fraction === null)}
      {fraction !== null && (
        <View>
          {renderPart(
            fraction.numerator,
            fractionVariant,
            fraction.denominator === null,
          )}
          <View style={[styles.fractionBar, { backgroundColor: color }]} />
          {renderPart(
            fraction.denominator ?? '',
            fractionVariant,
            fraction.denominator !== null,
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  part: { flexDirection: 'row', justifyContent: 'center' },
  fractionBar: {
    minWidth: spacing.md,
    height: borderWidths.regular,
    marginHorizontal: -1,
  },
});
