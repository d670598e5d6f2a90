import type { WidgetConfigInput } from '../../src/domain/widgets/widgetConfig';
import type { Skill } from '../../src/types/content';

export interface WidgetSample {
  /** Starts with the widget type, as in `numberLine-halfway`. */
  name: string;
  skill: Skill;
  config: WidgetConfigInput;
}
