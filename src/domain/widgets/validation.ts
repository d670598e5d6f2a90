import { NUMBER_WIDGET_MODELS } from './numbers/registry';
import { MAX_SEARCH_STATES, searchSolution } from './search';
import { SHAPE_WIDGET_MODELS } from './shapes/registry';
import type {
  WidgetConfig,
  WidgetConfigByType,
  WidgetType,
} from './widgetConfig';
import type { WidgetModel } from './widgetModel';

export const WIDGET_MODELS: {
  [Type in WidgetType]: WidgetModel<WidgetConfigByType[Type], unknown, unknown>;
} = { ...NUMBER_WIDGET_MODELS, ...SHAPE_WIDGET_MODELS };

function findModelErrors<Type extends WidgetType>(
  type: Type,
  config: WidgetConfigByType[Type],
): string[] {
  const model = WIDGET_MODELS[type];
  const configErrors = model.findConfigErrors?.(config) ?? [];
  if (configErrors.length > 0) {
    return configErrors;
  }
  const result = searchSolution(model, config);
  switch (result.status) {
    case 'solved':
      return result.moves.length === 0
        ? ['challenge has no goal or is met in the initial state']
        : [];
    case 'unreachable':
      return ['challenge is not achievable'];
    case 'limitExceeded':
      return [
        `challenge is not met within ${MAX_SEARCH_STATES} states; start nearer to the goal or narrow the ranges`,
      ];
  }
}

/** Returns no errors only if the challenge is not met initially and some sequence of moves meets it. */
export function findWidgetErrors(config: WidgetConfig): string[] {
  return findModelErrors(config.type, config).map(
    error => `${config.type} widget: ${error}`,
  );
}

/** Lists the rich text of `config`, for the content linter. */
export function listWidgetTexts(config: WidgetConfig): string[] {
  return [config.challenge.prompt, config.challenge.success];
}
