import type { ComponentType, ReactNode } from 'react';
import { skillColors } from '../../../config/theme';
import type {
  WidgetConfig,
  WidgetConfigByType,
  WidgetType,
} from '../../../domain/widgets/widgetConfig';
import type { Skill } from '../../../types/content';
import { NUMBER_WIDGET_VIEWS } from './numbers/registry';
import { SHAPE_WIDGET_VIEWS } from './shapes/registry';
import type { WidgetProps } from './useWidget';
import { WidgetAccentContext } from './WidgetAccentContext';

type WidgetView<Type extends WidgetType> = ComponentType<
  WidgetProps<WidgetConfigByType[Type]>
>;

const VIEWS: { [Type in WidgetType]: WidgetView<Type> } = {
  ...NUMBER_WIDGET_VIEWS,
  ...SHAPE_WIDGET_VIEWS,
};

function renderWidget<Type extends WidgetType>(
  type: Type,
  config: WidgetConfigByType[Type],
): ReactNode {
  const View: WidgetView<Type> = VIEWS[type];
  // The key discards the state when a lesson switches to another config of the same type.
  return <View key={JSON.stringify(config)} config={config} />;
}

interface LessonWidgetProps {
  config: WidgetConfig;
  skill: Skill;
}

export function LessonWidget({ config, skill }: LessonWidgetProps): ReactNode {
  return (
    <WidgetAccentContext value={skillColors[skill]}>
      {renderWidget(config.type, config)}
    </WidgetAccentContext>
  );
}
