import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  listTreeLevels,
  STAGE_NAMES,
  STAGE_TONES,
  type TreeDiagramConfig,
  treeDiagramModel,
} from '../../../../domain/widgets/shapes/treeDiagram';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { Segment } from '../Segment';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { Disc } from './Disc';

const HEADER_HEIGHT = 24;
const TREE_HEIGHT = 260;
const ROOT = { x: 8, y: HEADER_HEIGHT + TREE_HEIGHT / 2 };
const LAST_STAGE_X = 222;
const OUTCOME_X = 250;
const MAX_NODE_RADIUS = 15;
const MIN_OUTCOME_PITCH = 10.5;

/** The symbols of each stage's options. Stages that share a pool all use the first. */
const OPTION_SYMBOLS = ['ABCDE', '1234', 'XYZ'];

export function TreeDiagramWidget({
  config,
}: WidgetProps<TreeDiagramConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(treeDiagramModel, config);
  const { labels, pool } = config;
  const levels = listTreeLevels(config, widget.state);
  const stagePitch = labels.length === 2 ? 120 : 86;
  const lastStage = levels.length - 1;
  const getSymbol = (option: number, stage: number): string =>
    OPTION_SYMBOLS[pool === undefined ? stage : 0][option];
  const getNodePitch = (stage: number): number =>
    TREE_HEIGHT / levels[stage].length;
  const getNodePoint = (stage: number, index: number): CanvasPoint => ({
    x: LAST_STAGE_X - (lastStage - stage) * stagePitch,
    y: HEADER_HEIGHT + (index + 0.5) * getNodePitch(stage),
  });
  const nodes = levels.flatMap((level, stage) =>
    level.map((path, index) => ({
      stage,
      symbol: getSymbol(path[stage], stage),
      point: getNodePoint(stage, index),
      parent:
        stage === 0
          ? ROOT
          : getNodePoint(
              stage - 1,
              Math.floor((index * levels[stage - 1].length) / level.length),
            ),
    })),
  );
  const outcomes = levels[lastStage].map(path => path.map(getSymbol).join(''));
  return (
    <WidgetCard
      widget={widget}
      instruction={t('treeDiagram.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={labels.map((label, stage) => ({
            name: STAGE_NAMES[stage],
            label: pool ?? label,
            tone: STAGE_TONES[stage],
          }))}
        />
      }
    >
      <WidgetCanvas
        height={HEADER_HEIGHT + TREE_HEIGHT + 2}
        label={t('treeDiagram.drawing', { outcomes: outcomes.join(', ') })}
      >
        {labels.map((label, stage) => (
          <CanvasText
            key={stage}
            x={getNodePoint(stage, 0).x}
            y={9}
            size={label.length > 9 ? 12 : 14}
            color={WIDGET_TONES[STAGE_TONES[stage]].text}
          >
            {label}
          </CanvasText>
        ))}
        {nodes.map(({ parent, point }, index) => (
          <Segment
            key={index}
            start={parent}
            end={point}
            color={colors.iconMuted}
            width={1.5}
          />
        ))}
        <Circle cx={ROOT.x} cy={ROOT.y} r={5} fill={colors.text} />
        {nodes.map(({ stage, symbol, point }, index) => (
          <Disc
            key={index}
            {...point}
            radius={Math.min(MAX_NODE_RADIUS, getNodePitch(stage) / 2 - 1)}
            tone={STAGE_TONES[stage]}
            label={symbol}
          />
        ))}
        {getNodePitch(lastStage) >= MIN_OUTCOME_PITCH &&
          outcomes.map((outcome, index) => (
            <CanvasText
              key={outcome}
              x={OUTCOME_X}
              y={getNodePoint(lastStage, index).y}
              size={Math.min(16, getNodePitch(lastStage))}
              anchor="start"
              color={colors.primary}
            >
              {outcome}
            </CanvasText>
          ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
