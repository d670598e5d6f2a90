import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  listIncidentEdges,
  listRouteEdges,
  type RouteGraphConfig,
  routeGraphModel,
  UNDO_MOVE,
} from '../../../../domain/widgets/shapes/routeGraph';
import { Button } from '../../../common/Button';
import { Segment } from '../Segment';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetAccentContext } from '../WidgetAccentContext';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { CanvasChip } from './CanvasChip';
import { getRowItemX, interpolateCanvasPoint } from './canvasGeometry';
import { Disc } from './Disc';
import { PointButton } from './PointButton';

const NODE_RADIUS = 18;
const MAX_GRAPH_WIDTH = 240;
const MAX_GRAPH_HEIGHT = 220;
const MAX_PITCH = 110;
const MARGIN = 40;
const CAPTION_OFFSET = 31;
const DEGREE_OFFSET = 18;

/** Scales the bounding box of `nodes` to the canvas, with the y axis pointing up. */
function layOutNodes(
  nodes: RouteGraphConfig['nodes'],
): Record<string, CanvasPoint> {
  const xValues = Object.values(nodes).map(([x]) => x);
  const yValues = Object.values(nodes).map(([, y]) => y);
  const left = Math.min(...xValues);
  const top = Math.max(...yValues);
  const columns = Math.max(...xValues) - left;
  const pitch = Math.min(
    MAX_PITCH,
    MAX_GRAPH_WIDTH / columns,
    MAX_GRAPH_HEIGHT / (top - Math.min(...yValues)),
  );
  return Object.fromEntries(
    Object.entries(nodes).map(([name, [x, y]]) => [
      name,
      {
        x: getRowItemX(x - left, columns + 1, pitch),
        y: MARGIN + (top - y) * pitch,
      },
    ]),
  );
}

export function RouteGraphWidget({
  config,
}: WidgetProps<RouteGraphConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const accent = useContext(WidgetAccentContext);
  const widget = useWidget(routeGraphModel, config);
  const route = widget.state;
  const currentNode = route[route.length - 1];
  const points = layOutNodes(config.nodes);
  const height = Math.max(...Object.values(points).map(({ y }) => y)) + MARGIN;
  const routeEdges = listRouteEdges(config, route);
  const nextNodes = routeGraphModel.listMoves(config, route);
  const edgeDescriptions = config.edges.map(([from, to, length]) =>
    length === undefined
      ? t('routeGraph.edge', { from, to })
      : t('routeGraph.weightedEdge', { from, to, length }),
  );
  const captions: Record<string, string> = {};
  if (config.end !== undefined) {
    captions[config.end] = t('shared.end');
  }
  if (config.start !== undefined) {
    captions[config.start] = t('shared.start');
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        route.length === 0
          ? 'routeGraph.startInstruction'
          : 'routeGraph.instruction',
      )}
      controls={
        <Button
          variant="secondary"
          size="small"
          icon={Undo2}
          label={t('routeGraph.undo')}
          disabled={widget.isInitial}
          onPress={() => widget.applyMove(UNDO_MOVE)}
        />
      }
    >
      <WidgetCanvas
        height={height}
        label={t('routeGraph.drawing', { edges: edgeDescriptions.join('. ') })}
        overlay={Object.entries(points).map(([name, point]) => (
          <PointButton
            key={name}
            {...point}
            label={t('shared.point', { name })}
            selected={name === currentNode}
            disabled={!nextNodes.includes(name)}
            onPress={() => widget.applyMove(name)}
          />
        ))}
      >
        {config.edges.map((edge, index) => {
          const isUsed = routeEdges.includes(edge);
          return (
            <Segment
              key={index}
              start={points[edge[0]]}
              end={points[edge[1]]}
              color={isUsed ? colors.primary : colors.iconMuted}
              width={isUsed ? 7 : 2.5}
            />
          );
        })}
        {Object.entries(points).map(([name, { x, y }]) => {
          const visitedTone = route.includes(name) ? 'purple' : undefined;
          const outwardSign = y < height / 2 ? -1 : 1;
          return (
            <G key={name}>
              {nextNodes.includes(name) && (
                <Circle
                  cx={x}
                  cy={y}
                  r={NODE_RADIUS + 6}
                  fill={accent.text}
                  fillOpacity={0.25}
                />
              )}
              <Disc
                x={x}
                y={y}
                radius={NODE_RADIUS}
                tone={name === currentNode ? 'amber' : visitedTone}
                label={name}
              />
              {name in captions && (
                <CanvasChip
                  x={x}
                  y={y + outwardSign * CAPTION_OFFSET}
                  tone="green"
                  size={12}
                >
                  {captions[name]}
                </CanvasChip>
              )}
              {config.showDegrees && (
                <CanvasChip
                  x={x + DEGREE_OFFSET}
                  y={y - DEGREE_OFFSET}
                  tone={
                    listIncidentEdges(config, name).length % 2 === 1
                      ? 'pink'
                      : 'gray'
                  }
                  size={14}
                >
                  {listIncidentEdges(config, name).length}
                </CanvasChip>
              )}
            </G>
          );
        })}
        {config.edges.map((edge, index) => {
          const [from, to, length] = edge;
          return length === undefined ? null : (
            <CanvasChip
              key={index}
              {...interpolateCanvasPoint(points[from], points[to])}
              tone={routeEdges.includes(edge) ? 'purple' : 'gray'}
            >
              {length}
            </CanvasChip>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
