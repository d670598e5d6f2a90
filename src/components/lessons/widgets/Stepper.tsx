import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import {
  formatNumber,
  type WidgetTone,
} from '../../../domain/widgets/equation';
import { roundFloat } from '../../../domain/widgets/range';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import { Typography } from '../../common/Typography';
import type { Control } from './useControlWidget';
import { WidgetIconButton } from './WidgetIconButton';
import { WIDGET_TONES } from './widgetTones';

export const MIN_CONTROL_WIDTH = 220;
export const MAX_CONTROL_WIDTH = 380;

const MIN_LABEL_WIDTH = 78;
/** Fits "240°" with a margin, so that the buttons stay in place. */
const MIN_VALUE_WIDTH = 54;

interface StepperProps extends Control {
  label: string;
  /** Replaces the number, as in "25%". */
  valueText?: string;
  tone?: WidgetTone;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  tone,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation('widgets');
  const { textScale } = useScreenMetrics();
  const color = tone ? WIDGET_TONES[tone].text : colors.text;
  const previousValue = roundFloat(value - range.step);
  const nextValue = roundFloat(value + range.step);
  return (
    <View
      style={[styles.stepper, { flexBasis: MIN_CONTROL_WIDTH * textScale }]}
    >
      <Typography
        variant="bodyBold"
        color={color}
        style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * textScale }]}
      >
        {label}
      </Typography>
      <View style={styles.buttons}>
        <WidgetIconButton
          icon={Minus}
          label={t('decrease', { label })}
          disabled={previousValue < range.min}
          onPress={() => onChange(previousValue)}
        />
        <Typography
          variant="choice"
          color={color}
          style={[styles.value, { minWidth: MIN_VALUE_WIDTH * textScale }]}
        >
          {valueText ?? formatNumber(value)}
        </Typography>
        <WidgetIconButton
          icon={Plus}
          label={t('increase', { label })}
          disabled={nextValue > range.max}
          onPress={() => onChange(nextValue)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: MAX_CONTROL_WIDTH,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
    gap: spacing.xs,
  },
  label: { flexGrow: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  value: { textAlign: 'center', paddingHorizontal: spacing.xs },
});
