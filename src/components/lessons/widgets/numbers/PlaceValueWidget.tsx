import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  BLOCK_COLUMNS,
  type BlockName,
  type PlaceValueConfig,
  placeValueModel,
} from '../../../../domain/widgets/numbers/placeValue';
import { listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { GridLines } from '../GridLines';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';

const HEIGHT = 166;
const BLOCKS_TOP = 32;
const CUBE_SIZE = 6;
const FLAT_OFFSET = 3.2;

interface BlockLayout {
  rows: number;
  columns: number;
  /** Returns the position of block `index` of `count`, relative to the column's top center. */
  getOffset(index: number, count: number, cubeSize: number): CanvasPoint;
}

const BLOCK_LAYOUTS: Record<BlockName, BlockLayout> = {
  flats: {
    rows: 10,
    columns: 10,
    getOffset: (index, count, cubeSize) => ({
      x: (index - (count - 1) / 2) * FLAT_OFFSET - 5 * cubeSize,
      y: (8 - index) * FLAT_OFFSET,
    }),
  },
  rods: {
    rows: 10,
    columns: 1,
    getOffset: (index, count, cubeSize) => ({
      x: (index - count / 2 + 0.2) * cubeSize * 1.65,
      y: 86 - 10 * cubeSize,
    }),
  },
  cubes: {
    rows: 1,
    columns: 1,
    getOffset: (index, _count, cubeSize) => ({
      x: ((index % 2) * 2 - 1.5) * cubeSize,
      y: 86 - (1 + 2 * Math.floor(index / 2)) * cubeSize,
    }),
  },
};

export function PlaceValueWidget({
  config,
}: WidgetProps<PlaceValueConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(placeValueModel, config);
  const blockColumns = BLOCK_COLUMNS[config.places];
  const columnWidth = CANVAS_WIDTH / blockColumns.length;
  const cubeSize = config.places === 'tens' ? 1.4 * CUBE_SIZE : CUBE_SIZE;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('placeValue.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={blockColumns.map(({ name, placeName, tone }) => ({
            name,
            tone,
            label: t(`placeValue.${placeName}`),
          }))}
        />
      }
    >
      <WidgetCanvas height={HEIGHT} label={t('placeValue.drawing')}>
        {blockColumns.map(({ name, placeName, tone }, columnIndex) => {
          const centerX = (columnIndex + 0.5) * columnWidth;
          const count = widget.state[name];
          const { rows, columns, getOffset } = BLOCK_LAYOUTS[name];
          const { text, tint } = WIDGET_TONES[tone];
          return (
            <G key={name}>
              <Rect
                x={columnIndex * columnWidth + 2}
                width={columnWidth - 4}
                height={HEIGHT}
                rx={14}
                fill={tint}
              />
              <CanvasText x={centerX} y={16} color={text}>
                {t(`placeValue.${placeName}`)}
              </CanvasText>
              {listIntegers(0, count - 1).map(index => {
                const offset = getOffset(index, count, cubeSize);
                const bounds = {
                  x: centerX + offset.x,
                  y: BLOCKS_TOP + offset.y,
                  width: columns * cubeSize,
                  height: rows * cubeSize,
                };
                return (
                  <G key={index}>
                    <Rect {...bounds} fill={colors.surface} />
                    <Block {...bounds} tone={tone} />
                    <GridLines
                      x={bounds.x}
                      y={bounds.y}
                      rows={rows}
                      columns={columns}
                      cellWidth={cubeSize}
                      opacity={0.3}
                    />
                  </G>
                );
              })}
              <CanvasText x={centerX} y={HEIGHT - 23} size={30} color={text}>
                {count}
              </CanvasText>
            </G>
          );
        })}
        {config.places === 'hundredths' && (
          <Circle cx={columnWidth} cy={HEIGHT - 15} r={4} fill={colors.text} />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
