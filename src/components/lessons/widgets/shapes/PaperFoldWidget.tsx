import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { listIntegers } from '../../../../domain/widgets/range';
import {
  getCell,
  listCellIndexes,
} from '../../../../domain/widgets/shapes/cells';
import {
  listHoleIndexes,
  measureFoldedSheet,
  type PaperFoldConfig,
  paperFoldModel,
  SHEET_SIZE,
} from '../../../../domain/widgets/shapes/paperFold';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { getRowItemX } from './canvasGeometry';
import { CellButtons } from './CellButtons';
import { createCellLayout } from './cellLayout';
import { describeCell } from './describeCell';
import { Disc } from './Disc';

const UNFOLDED_CELL_SIZE = 32;
const UNFOLDED_SIZE = SHEET_SIZE * UNFOLDED_CELL_SIZE;
const UNFOLDED_PITCH = UNFOLDED_SIZE + 24;
const CAPTION_HEIGHT = 24;
const SHEET_GAP = 10;

interface UnfoldedSheetProps extends CanvasPoint {
  config: PaperFoldConfig;
  holeIndexes: number[];
  tone: WidgetTone;
  caption: string;
}

function UnfoldedSheet({
  x,
  y,
  config,
  holeIndexes,
  tone,
  caption,
}: UnfoldedSheetProps): ReactNode {
  const { rowCount, columnCount } = measureFoldedSheet(config);
  const listCreaseOffsets = (foldedSize: number): number[] =>
    listIntegers(1, SHEET_SIZE / foldedSize - 1).map(
      index => index * foldedSize * UNFOLDED_CELL_SIZE,
    );
  const creasePaths = [
    ...listCreaseOffsets(columnCount).map(
      offset => `M${x + offset} ${y}v${UNFOLDED_SIZE}`,
    ),
    ...listCreaseOffsets(rowCount).map(
      offset => `M${x} ${y + offset}h${UNFOLDED_SIZE}`,
    ),
  ];
  return (
    <>
      <Block
        x={x}
        y={y}
        width={UNFOLDED_SIZE}
        height={UNFOLDED_SIZE}
        tone={tone}
      />
      <Path
        d={creasePaths.join('')}
        fill="none"
        stroke={WIDGET_TONES.pink.text}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      {holeIndexes.map(index => {
        const { row, column } = getCell(index, SHEET_SIZE);
        return (
          <Disc
            key={index}
            x={x + (column + 0.5) * UNFOLDED_CELL_SIZE}
            y={y + (row + 0.5) * UNFOLDED_CELL_SIZE}
            radius={8}
          />
        );
      })}
      <CanvasText
        x={x + UNFOLDED_SIZE / 2}
        y={y + UNFOLDED_SIZE + CAPTION_HEIGHT / 2}
        color={colors.textSecondary}
      >
        {caption}
      </CanvasText>
    </>
  );
}

export function PaperFoldWidget({
  config,
}: WidgetProps<PaperFoldConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(paperFoldModel, config);
  const { rowCount, columnCount } = measureFoldedSheet(config);
  const layout = createCellLayout(rowCount, columnCount);
  const { x, y, width, height } = layout.bounds;
  const cellIndexes = paperFoldModel.listMoves(config, widget.state);
  const unfoldedY = layout.canvasHeight + CAPTION_HEIGHT + SHEET_GAP;
  const foldedEdgePaths = config.folds.map(fold =>
    fold === 'vertical'
      ? `M${x + width} ${y}v${height}`
      : `M${x} ${y + height}h${width}`,
  );
  const { pattern } = config.challenge;
  const sheets: Pick<UnfoldedSheetProps, 'holeIndexes' | 'tone' | 'caption'>[] =
    [
      {
        holeIndexes: listHoleIndexes(config, widget.state),
        tone: 'amber',
        caption: t('paperFold.unfolded'),
      },
    ];
  if (pattern !== undefined) {
    sheets.push({
      holeIndexes: listCellIndexes(pattern, 'o'),
      tone: 'gray',
      caption: t('shared.goal'),
    });
  }
  const descriptions = sheets.map(({ caption, holeIndexes }) => {
    const cells = holeIndexes.map(index => describeCell(index, SHEET_SIZE, t));
    return [
      caption,
      t('paperFold.holes', { count: cells.length }),
      ...cells,
    ].join('. ');
  });
  return (
    <WidgetCard widget={widget} instruction={t('paperFold.instruction')}>
      <WidgetCanvas
        height={unfoldedY + UNFOLDED_SIZE + CAPTION_HEIGHT}
        label={descriptions.join('. ')}
        overlay={
          <CellButtons layout={layout} indexes={cellIndexes} widget={widget} />
        }
      >
        <Block {...layout.bounds} tone="amber" />
        <Path
          d={foldedEdgePaths.join('')}
          fill="none"
          stroke={WIDGET_TONES.pink.text}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {cellIndexes.map(index => {
          const center = layout.getCellCenter(index);
          return widget.state.includes(index) ? (
            <Disc key={index} {...center} radius={14} />
          ) : (
            <Circle
              key={index}
              cx={center.x}
              cy={center.y}
              r={14}
              fill="none"
              stroke={WIDGET_TONES.amber.text}
              strokeWidth={1.5}
              strokeDasharray="3 5"
            />
          );
        })}
        <CanvasText
          x={CANVAS_WIDTH / 2}
          y={layout.canvasHeight + CAPTION_HEIGHT / 2}
          color={colors.textSecondary}
        >
          {t('paperFold.folded')}
        </CanvasText>
        {sheets.map((sheet, index) => (
          <UnfoldedSheet
            key={index}
            {...sheet}
            config={config}
            x={
              getRowItemX(index, sheets.length, UNFOLDED_PITCH) -
              UNFOLDED_SIZE / 2
            }
            y={unfoldedY}
          />
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
