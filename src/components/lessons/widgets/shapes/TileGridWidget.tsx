import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  listBoardIndexes,
  listBoundaryEdges,
  type TileGridConfig,
  tileGridModel,
} from '../../../../domain/widgets/shapes/tileGrid';
import { CanvasText } from '../CanvasText';
import { Segment } from '../Segment';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { CellButtons } from './CellButtons';
import { createCellLayout } from './cellLayout';

/** Separates successive unit edges, so that they can be counted. */
const EDGE_INSET = 5;

export function TileGridWidget({
  config,
}: WidgetProps<TileGridConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(tileGridModel, config);
  const shadedIndexes = widget.state;
  const layout = createCellLayout(config.rows.length, config.rows[0].length);
  const boardIndexes = listBoardIndexes(config);
  const adjustableIndexes = tileGridModel.listMoves(config, shadedIndexes);
  const isNumbered = config.show === 'count' || config.show === 'area';
  const { horizontal, vertical } = listBoundaryEdges(config, shadedIndexes);
  const edgeEnd = layout.cellSize - EDGE_INSET;
  return (
    <WidgetCard widget={widget} instruction={t('shared.tapCells')}>
      <WidgetCanvas
        height={layout.canvasHeight}
        label={t('tileGrid.drawing', {
          shaded: shadedIndexes.length,
          total: boardIndexes.length,
        })}
        overlay={
          <CellButtons
            layout={layout}
            indexes={adjustableIndexes}
            widget={widget}
          />
        }
      >
        {boardIndexes.map(index => (
          <Rect
            key={index}
            {...layout.getCellBounds(index)}
            fill={colors.background}
            stroke={colors.borderStrong}
            strokeWidth={1.5}
          />
        ))}
        {shadedIndexes.map((index, order) => {
          const isFixed = !adjustableIndexes.includes(index);
          return (
            <G key={index}>
              <Rect
                {...layout.getCellBounds(index)}
                fill={isFixed ? colors.primary : colors.primaryShade}
                stroke={
                  config.show === 'perimeter' ? colors.surface : colors.text
                }
                strokeWidth={1.5}
              />
              {isNumbered && (
                <CanvasText
                  {...layout.getCellCenter(index)}
                  size={20}
                  color={isFixed ? colors.textInverse : colors.text}
                >
                  {order + 1}
                </CanvasText>
              )}
            </G>
          );
        })}
        {config.show === 'perimeter' && (
          <>
            {horizontal.map(layout.getOrigin).map(({ x, y }, index) => (
              <Segment
                key={index}
                start={{ x: x + EDGE_INSET, y }}
                end={{ x: x + edgeEnd, y }}
                color={WIDGET_TONES.blue.text}
                width={4}
              />
            ))}
            {vertical.map(layout.getOrigin).map(({ x, y }, index) => (
              <Segment
                key={index}
                start={{ x, y: y + EDGE_INSET }}
                end={{ x, y: y + edgeEnd }}
                color={WIDGET_TONES.pink.text}
                width={4}
              />
            ))}
          </>
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
