import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import MinusIcon from 'lucide-react-native/icons/minus';
import XIcon from 'lucide-react-native/icons/x';
import { colors, radii } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { QuestionResult } from '../../types/records';
import { Icon } from './Icon';

const OUTCOME_APPEARANCES = {
  correct: {
    glyph: CheckIcon,
    color: colors.textInverse,
    backgroundColor: colors.correctIcon,
  },
  incorrect: {
    glyph: XIcon,
    color: colors.text,
    backgroundColor: colors.incorrectIcon,
  },
  blank: {
    glyph: MinusIcon,
    color: colors.text,
    backgroundColor: colors.border,
  },
};

interface OutcomeIconProps {
  outcome: QuestionResult['outcome'];
  /** The diameter on a phone. */
  size?: number;
}

export function OutcomeIcon({
  outcome,
  size = 30,
}: OutcomeIconProps): ReactElement {
  const { layoutScale } = useScreenMetrics();
  const { glyph, color, backgroundColor } = OUTCOME_APPEARANCES[outcome];
  const diameter = size * layoutScale;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      <Icon glyph={glyph} size={size * 0.6} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
