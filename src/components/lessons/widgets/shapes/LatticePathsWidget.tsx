import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Polygon } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  countPaths,
  type LatticePathsConfig,
  latticePathsModel,
  listLatticeNodes,
} from '../../../../domain/widgets/shapes/latticePaths';
import { CanvasText } from '../CanvasText';
import { Segment } from '../Segment';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import {
  formatPolygonPoints,
  getPolarDegrees,
  getPolarPoint,
  getRowItemX,
  interpolateCanvasPoint,
} from './canvasGeometry';
import { Disc } from './Disc';
import { PointButton } from './PointButton';

const NODE_RADIUS = 19;
const MAX_PITCH = 80;
const MAX_GRID_SIZE = 240;
const MARGIN = 42;
const CAPTION_OFFSET = 31;

export function LatticePathsWidget({
  config,
}: WidgetProps<LatticePathsConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(latticePathsModel, config);
  const { columns, rows } = config;
  const blockedIndexes = widget.state;
  const counts = countPaths(config, blockedIndexes);
  const nodes = listLatticeNodes(config);
  const pitch = Math.min(MAX_PITCH, MAX_GRID_SIZE / Math.max(columns, rows));
  const points = nodes.map(([x, y]) => ({
    x: getRowItemX(x, columns + 1, pitch),
    y: MARGIN + (rows - y) * pitch,
  }));
  const edges = nodes.flatMap(([x, y], index) => [
    ...(x < columns ? [[index, index + 1]] : []),
    ...(y < rows ? [[index, index + columns + 1]] : []),
  ]);
  const endIndex = nodes.length - 1;
  const tonesByIndex: Record<number, WidgetTone> = {
    [endIndex]: 'purple',
    [endIndex - 1]: 'blue',
    [endIndex - columns - 1]: 'amber',
  };
  return (
    <WidgetCard widget={widget} instruction={t('latticePaths.instruction')}>
      <WidgetCanvas
        height={rows * pitch + 2 * MARGIN}
        label={t('latticePaths.drawing', { columns, rows })}
        overlay={latticePathsModel
          .listMoves(config, blockedIndexes)
          .map(index => (
            <PointButton
              key={index}
              {...points[index]}
              label={t('latticePaths.node', {
                x: nodes[index][0],
                y: nodes[index][1],
                count: counts[index],
              })}
              selected={blockedIndexes.includes(index)}
              onPress={() => widget.applyMove(index)}
            />
          ))}
      >
        {edges.map(([from, to], index) => {
          const isReachable = counts[from] > 0 && counts[to] > 0;
          const midpoint = interpolateCanvasPoint(points[from], points[to]);
          const degrees = getPolarDegrees(points[from], points[to]);
          const arrowhead = [0, 120, 240].map(offset =>
            getPolarPoint(midpoint, 6, degrees + offset),
          );
          return (
            <G key={index}>
              <Segment
                start={points[from]}
                end={points[to]}
                color={isReachable ? colors.iconMuted : colors.borderStrong}
                dashed={!isReachable}
              />
              {isReachable && (
                <Polygon
                  points={formatPolygonPoints(arrowhead)}
                  fill={colors.iconMuted}
                />
              )}
            </G>
          );
        })}
        {points.map((point, index) =>
          blockedIndexes.includes(index) ? (
            <G key={index}>
              <Circle
                cx={point.x}
                cy={point.y}
                r={NODE_RADIUS}
                fill={colors.text}
              />
              <CanvasText
                x={point.x}
                y={point.y - 2}
                size={28}
                color={colors.textInverse}
              >
                ×
              </CanvasText>
            </G>
          ) : (
            <Disc
              key={index}
              {...point}
              radius={NODE_RADIUS}
              tone={tonesByIndex[index]}
              label={counts[index]}
            />
          ),
        )}
        <CanvasText
          x={points[0].x}
          y={points[0].y + CAPTION_OFFSET}
          size={14}
          color={colors.textSecondary}
        >
          {t('shared.start')}
        </CanvasText>
        <CanvasText
          x={points[endIndex].x}
          y={MARGIN - CAPTION_OFFSET}
          size={14}
          color={colors.primary}
        >
          {t('shared.end')}
        </CanvasText>
      </WidgetCanvas>
    </WidgetCard>
  );
}
