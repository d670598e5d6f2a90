import type {
  ControlModel,
  ControlMove,
  ControlValues,
} from '../../../domain/widgets/controls';
import type { Range } from '../../../domain/widgets/range';
import type { ChallengeText } from '../../../domain/widgets/widgetModel';
import { useWidget, type Widget } from './useWidget';

/** One adjustable number, in the form that `Stepper` takes. */
export interface Control {
  value: number;
  range: Range;
  onChange(value: number): void;
}

export interface ControlWidget<Name extends string> extends Widget<
  ControlValues<Name>,
  ControlMove<Name>
> {
  getControl(name: Name): Control;
  isAdjustable(name: Name): boolean;
}

/** `useWidget` for a model from `createControlModel`. */
export function useControlWidget<
  Config extends { challenge: ChallengeText },
  Name extends string,
>(model: ControlModel<Config, Name>, config: Config): ControlWidget<Name> {
  const widget = useWidget(model, config);
  const ranges = model.getRanges(config, widget.state);
  return {
    ...widget,
    isAdjustable: name => model.listAdjustable(config).includes(name),
    getControl: name => ({
      value: widget.state[name],
      range: ranges[name],
      onChange: value => widget.applyMove({ name, value }),
    }),
  };
}
