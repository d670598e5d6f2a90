import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { getCell } from '../../../../domain/widgets/shapes/cells';
import {
  getFrontView,
  getSideView,
  listHiddenCubes,
} from '../../../../domain/widgets/shapes/cubes';
import {
  type CubeStackConfig,
  cubeStackModel,
} from '../../../../domain/widgets/shapes/cubeStack';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { getRowItemX } from './canvasGeometry';
import { ElevationView, measureElevationHeight } from './ElevationView';
import { IsometricCubes } from './IsometricCubes';
import { PointButton } from './PointButton';

const SOLID_HEIGHT = 172;
const SECTION_GAP = 8;
const PLAN_CELL_SIZE = 54;
const PLAN_CELL_INSET = 2;

function getStackTone(height: number, hasHiddenCube: boolean): WidgetTone {
  if (height === 0) {
    return 'gray';
  }
  return hasHiddenCube ? 'pink' : 'amber';
}

export function CubeStackWidget({
  config,
}: WidgetProps<CubeStackConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(cubeStackModel, config);
  const heights = widget.state;
  const columnCount = heights[0].length;
  const hiddenCubes = config.show === 'hidden' ? listHiddenCubes(heights) : [];
  const viewsHeight =
    config.show === 'views'
      ? SECTION_GAP + measureElevationHeight(config.maxHeight)
      : 0;
  const viewsBottom = SOLID_HEIGHT + viewsHeight;
  const planTop = viewsBottom + SECTION_GAP;
  const stacks = heights.flat().map((height, index) => {
    const { row, column } = getCell(index, columnCount);
    return {
      height,
      tone: getStackTone(
        height,
        hiddenCubes.some(cube => cube[0] === column && cube[1] === row),
      ),
      label: t('cubeStack.stack', {
        row: row + 1,
        column: column + 1,
        count: height,
      }),
      x: getRowItemX(column, columnCount, PLAN_CELL_SIZE),
      y: planTop + (row + 0.5) * PLAN_CELL_SIZE,
    };
  });
  const blockSize = PLAN_CELL_SIZE - 2 * PLAN_CELL_INSET;
  return (
    <WidgetCard widget={widget} instruction={t('cubeStack.instruction')}>
      <WidgetCanvas
        height={planTop + heights.length * PLAN_CELL_SIZE}
        label={t('cubeStack.drawing')}
        overlay={stacks.map(({ x, y, label }, index) => (
          <PointButton
            key={index}
            x={x}
            y={y}
            label={label}
            onPress={() => widget.applyMove(index)}
          />
        ))}
      >
        <IsometricCubes
          heights={heights}
          maxSize={[columnCount, heights.length, config.maxHeight]}
          height={SOLID_HEIGHT}
          showFloor
        />
        {config.show === 'views' && (
          <>
            <ElevationView
              centerX={CANVAS_WIDTH / 4}
              bottom={viewsBottom}
              heights={getFrontView(heights)}
              goalHeights={config.challenge.front}
              tone="purple"
              caption={t('cubeStack.front')}
            />
            <ElevationView
              centerX={(3 * CANVAS_WIDTH) / 4}
              bottom={viewsBottom}
              heights={getSideView(heights)}
              goalHeights={config.challenge.side}
              tone="blue"
              caption={t('cubeStack.side')}
            />
          </>
        )}
        {stacks.map(({ x, y, height, tone }, index) => (
          <Block
            key={index}
            x={x - blockSize / 2}
            y={y - blockSize / 2}
            width={blockSize}
            height={blockSize}
            radius={10}
            tone={tone}
            label={height}
            labelSize={22}
          />
        ))}
        {heights.length > 1 &&
          [
            { stack: stacks[0], text: t('cubeStack.back') },
            {
              stack: stacks[stacks.length - columnCount],
              text: t('cubeStack.front'),
            },
          ].map(({ stack, text }) => (
            <CanvasText
              key={text}
              x={stack.x - PLAN_CELL_SIZE / 2 - 8}
              y={stack.y}
              size={14}
              anchor="end"
              color={colors.textSecondary}
            >
              {text}
            </CanvasText>
          ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
