import type { ReactNode } from 'react';
import type { WidgetTone } from '../../../domain/widgets/equation';
import { Stepper } from './Stepper';
import type { ControlWidget } from './useControlWidget';

interface ControlSteppersProps<Name extends string> {
  widget: ControlWidget<Name>;
  steppers: {
    name: NoInfer<Name>;
    label: string;
    tone?: WidgetTone;
    valueText?: string;
  }[];
}

/** Renders those of `steppers` whose control is adjustable. */
export function ControlSteppers<Name extends string>({
  widget,
  steppers,
}: ControlSteppersProps<Name>): ReactNode {
  return steppers
    .filter(({ name }) => widget.isAdjustable(name))
    .map(({ name, ...stepperProps }) => (
      <Stepper key={name} {...widget.getControl(name)} {...stepperProps} />
    ));
}
