import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  listMarbles,
  MARBLE_TONES,
} from '../../../../domain/widgets/shapes/marbles';
import {
  type Draw,
  listDrawPaths,
  type ProbabilityTreeConfig,
  probabilityTreeModel,
} from '../../../../domain/widgets/shapes/probabilityTree';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { Segment } from '../Segment';
import { ToggleButton } from '../ToggleButton';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { CanvasChip } from './CanvasChip';
import { getRowItemX, interpolateCanvasPoint } from './canvasGeometry';
import { Marble } from './Marble';

const TREE_TOP = 34;
const PATH_PITCH = 48;
const ROOT = { x: 8, y: TREE_TOP + 2 * PATH_PITCH };
const FIRST_DRAW_X = 104;
const SECOND_DRAW_X = 216;
const RESULT_X = 270;
const MARBLE_RADIUS = 15;

interface BranchProps {
  start: CanvasPoint;
  end: CanvasPoint;
  draw: Draw;
  isFavorable: boolean;
}

function Branch({ start, end, draw, isFavorable }: BranchProps): ReactNode {
  return (
    <>
      <Segment
        start={start}
        end={end}
        color={isFavorable ? colors.correctIcon : colors.borderStrong}
        width={isFavorable ? 4 : 2}
      />
      <CanvasChip
        {...interpolateCanvasPoint(start, end, 0.54)}
        tone={MARBLE_TONES[draw.color]}
        size={14}
      >{`${draw.count}/${draw.total}`}</CanvasChip>
      <Marble {...end} color={draw.color} radius={MARBLE_RADIUS} />
    </>
  );
}

/** Paths 0 and 1 share their first draw, as do paths 2 and 3. */
function getFirstDrawPoint(pathIndex: number): CanvasPoint {
  return {
    x: FIRST_DRAW_X,
    y: ROOT.y + (pathIndex < 2 ? -PATH_PITCH : PATH_PITCH),
  };
}

export function ProbabilityTreeWidget({
  config,
}: WidgetProps<ProbabilityTreeConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(probabilityTreeModel, config);
  const { purple, yellow, replacement } = widget.state;
  const paths = listDrawPaths(config, widget.state);
  const marbles = listMarbles({ purple, yellow, green: 0 });
  const marblePitch = Math.min(26, CANVAS_WIDTH / marbles.length);
  const caption = t(
    replacement === 1
      ? 'probabilityTree.withReplacement'
      : 'probabilityTree.withoutReplacement',
  );
  const captionY = TREE_TOP + paths.length * PATH_PITCH + 8;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('probabilityTree.instruction')}
      controls={
        <>
          <ControlSteppers
            widget={widget}
            steppers={[
              { name: 'purple', label: t('colors.purple'), tone: 'purple' },
              { name: 'yellow', label: t('colors.yellow'), tone: 'amber' },
            ]}
          />
          {widget.isAdjustable('replacement') && (
            <ToggleButton
              control={widget.getControl('replacement')}
              enableLabel={t('probabilityTree.enableReplacement')}
              disableLabel={t('probabilityTree.disableReplacement')}
            />
          )}
        </>
      }
    >
      <WidgetCanvas
        height={captionY + 10}
        label={t('probabilityTree.drawing', { purple, yellow, caption })}
      >
        {marbles.map((color, index) => (
          <Marble
            key={index}
            x={getRowItemX(index, marbles.length, marblePitch)}
            y={14}
            color={color}
            radius={marblePitch / 2 - 1.5}
          />
        ))}
        {paths.map(({ second, count, total, isFavorable }, index) => {
          const y = TREE_TOP + (index + 0.5) * PATH_PITCH;
          return (
            <G key={index}>
              <Branch
                start={getFirstDrawPoint(index)}
                end={{ x: SECOND_DRAW_X, y }}
                draw={second}
                isFavorable={isFavorable}
              />
              <CanvasChip
                x={RESULT_X}
                y={y}
                tone={isFavorable ? 'green' : 'gray'}
                size={14}
              >{`${count}/${total}`}</CanvasChip>
            </G>
          );
        })}
        {[0, 2].map(index => (
          <Branch
            key={index}
            start={ROOT}
            end={getFirstDrawPoint(index)}
            draw={paths[index].first}
            isFavorable={
              paths[index].isFavorable || paths[index + 1].isFavorable
            }
          />
        ))}
        <Circle cx={ROOT.x} cy={ROOT.y} r={5} fill={colors.text} />
        <CanvasText
          x={CANVAS_WIDTH / 2}
          y={captionY}
          size={14}
          color={colors.textSecondary}
        >
          {caption}
        </CanvasText>
      </WidgetCanvas>
    </WidgetCard>
  );
}
