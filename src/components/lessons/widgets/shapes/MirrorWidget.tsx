import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { listCellIndexes } from '../../../../domain/widgets/shapes/cells';
import {
  listImageIndexes,
  listRequiredIndexes,
  type MirrorConfig,
  mirrorModel,
} from '../../../../domain/widgets/shapes/mirror';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { GridLines } from '../GridLines';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { CellButtons } from './CellButtons';
import { createCellLayout } from './cellLayout';
import { describeCell } from './describeCell';
import { SymmetryMarks } from './SymmetryMarks';

export function MirrorWidget({ config }: WidgetProps<MirrorConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(mirrorModel, config);
  const { rows, symmetry } = config;
  const addedIndexes = widget.state;
  const layout = createCellLayout(rows.length, rows[0].length);
  const givenIndexes = listCellIndexes(rows, 'X');
  const requiredIndexes = listRequiredIndexes(config);
  const extraIndexes = addedIndexes.filter(
    index => !requiredIndexes.includes(index),
  );
  // The empty images of an extra tile show why it does not belong.
  const emptyImageIndexes = [
    ...new Set(extraIndexes.flatMap(index => listImageIndexes(config, index))),
  ].filter(index => !addedIndexes.includes(index));
  const givenCells = givenIndexes.map(index =>
    describeCell(index, layout.columnCount, t),
  );
  return (
    <WidgetCard widget={widget} instruction={t('shared.tapCells')}>
      <WidgetCanvas
        height={layout.canvasHeight}
        label={t('mirror.drawing', {
          rows: rows.length,
          columns: layout.columnCount,
          symmetry: t(`mirror.symmetries.${symmetry}`),
          cells: givenCells.join('. '),
        })}
        overlay={
          <CellButtons
            layout={layout}
            indexes={mirrorModel.listMoves(config, addedIndexes)}
            widget={widget}
          />
        }
      >
        <Rect {...layout.bounds} fill={colors.background} />
        <GridLines
          x={layout.bounds.x}
          y={layout.bounds.y}
          rows={rows.length}
          columns={layout.columnCount}
          cellWidth={layout.cellSize}
          opacity={0.2}
        />
        {givenIndexes.map(index => (
          <Block key={index} {...layout.getCellBounds(index)} tone="purple" />
        ))}
        {addedIndexes.map(index =>
          extraIndexes.includes(index) ? (
            <Block
              key={index}
              {...layout.getCellBounds(index)}
              tone="amber"
              label="×"
              labelSize={26}
            />
          ) : (
            <Block key={index} {...layout.getCellBounds(index)} tone="green" />
          ),
        )}
        {emptyImageIndexes.map(index => (
          <CanvasText
            key={index}
            {...layout.getCellCenter(index)}
            size={22}
            color={WIDGET_TONES.amber.text}
          >
            ?
          </CanvasText>
        ))}
        <SymmetryMarks symmetry={symmetry} layout={layout} />
      </WidgetCanvas>
    </WidgetCard>
  );
}
