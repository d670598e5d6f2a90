import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NumberGridConfig,
  numberGridModel,
} from '../../../../domain/widgets/shapes/numberGrid';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { LineSums } from './LineSums';
import { NUMBER_GRID_LAYOUTS } from './numberGridLayouts';
import { listBrickPoints, NumberWall, WALL_ROW_HEIGHT } from './NumberWall';
import { PointButton } from './PointButton';
import { useSwapWidget } from './useSwapWidget';

export function NumberGridWidget({
  config,
}: WidgetProps<NumberGridConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useSwapWidget(numberGridModel, config);
  const { layout, fixed, challenge } = config;
  const { state: numbers, selectedIndex } = widget;
  const { height, numberPoints } =
    layout === 'wall'
      ? {
          height: numbers.length * WALL_ROW_HEIGHT,
          numberPoints: listBrickPoints(numbers.length),
        }
      : NUMBER_GRID_LAYOUTS[layout];
  const tones = numbers.map((value, index) => {
    if (fixed.includes(value)) {
      return 'gray';
    }
    return index === selectedIndex ? 'amber' : 'purple';
  });
  return (
    <WidgetCard widget={widget} instruction={t('shared.swapItems')}>
      <WidgetCanvas
        height={height}
        label={t(`numberGrid.drawings.${layout}`, {
          numbers: numbers.join(', '),
        })}
        overlay={numberPoints.map((point, index) => (
          <PointButton
            key={index}
            {...point}
            label={t('numberGrid.number', {
              value: numbers[index],
              position: index + 1,
            })}
            selected={index === selectedIndex}
            disabled={fixed.includes(numbers[index])}
            onPress={() => widget.selectIndex(index)}
          />
        ))}
      >
        {layout === 'wall' ? (
          <NumberWall numbers={numbers} tones={tones} />
        ) : (
          <LineSums
            layout={layout}
            numbers={numbers}
            goalSum={challenge.sum}
            tones={tones}
          />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
