import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../common/Button';
import { MAX_CONTROL_WIDTH, MIN_CONTROL_WIDTH } from './Stepper';
import type { Control } from './useControlWidget';

interface ToggleButtonProps {
  /** A control whose values are 0 and 1. */
  control: Control;
  enableLabel: string;
  disableLabel: string;
}

export function ToggleButton({
  control,
  enableLabel,
  disableLabel,
}: ToggleButtonProps): ReactNode {
  return (
    <Button
      variant="secondary"
      size="small"
      label={control.value === 0 ? enableLabel : disableLabel}
      onPress={() => control.onChange(1 - control.value)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CONTROL_WIDTH,
    maxWidth: MAX_CONTROL_WIDTH,
  },
});
