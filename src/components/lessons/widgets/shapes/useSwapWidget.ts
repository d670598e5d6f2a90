import { useState } from 'react';
import type { IndexPair } from '../../../../domain/widgets/lists';
import type {
  ChallengeText,
  WidgetModel,
} from '../../../../domain/widgets/widgetModel';
import { useWidget, type Widget } from '../useWidget';

interface SwapWidget<State> extends Widget<State, IndexPair> {
  selectedIndex: number | null;
  /** Selects `index`, or swaps it with the selected one. */
  selectIndex(index: number): void;
}

/** `useWidget` for a model whose move swaps two items, which the child taps in turn. */
export function useSwapWidget<
  Config extends { challenge: ChallengeText },
  State,
>(
  model: WidgetModel<Config, State, IndexPair>,
  config: Config,
): SwapWidget<State> {
  const widget = useWidget(model, config);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return {
    ...widget,
    isInitial: widget.isInitial && selectedIndex === null,
    selectedIndex,
    selectIndex(index) {
      if (selectedIndex === null) {
        setSelectedIndex(index);
        return;
      }
      widget.applyMove([selectedIndex, index]);
      setSelectedIndex(null);
    },
    resetState() {
      widget.resetState();
      setSelectedIndex(null);
    },
  };
}
