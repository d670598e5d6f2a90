import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { CanvasText } from '../CanvasText';
import { CANVAS_WIDTH } from '../WidgetCanvas';
import { WIDGET_TONES } from '../widgetTones';
import { getRowItemX } from './canvasGeometry';

const ROW_PITCH = 32;
const MAX_COLUMN_PITCH = 92;
const CELL_GAP = 5;

/** Divides sorted `outcomes` into one column for each first symbol. */
function groupOutcomes(outcomes: string[]): string[][] {
  const firstSymbols = [...new Set(outcomes.map(outcome => outcome[0]))];
  return firstSymbols.map(symbol =>
    outcomes.filter(outcome => outcome[0] === symbol),
  );
}

export function measureOutcomeListHeight(outcomes: string[]): number {
  return (
    Math.max(...groupOutcomes(outcomes).map(column => column.length)) *
    ROW_PITCH
  );
}

/** The asterisk of the font is a superscript, so a bullet stands for each identical item. */
export function formatSymbols(symbols: string): string {
  return symbols.replace(/\*/g, '•');
}

interface OutcomeListProps {
  top: number;
  outcomes: string[];
  foundOutcomes: string[];
  favorableOutcomes?: string[];
  highlightedOutcome: string;
}

/** Every outcome has a fixed cell, so the empty cells show where the missing ones belong. */
export function OutcomeList({
  top,
  outcomes,
  foundOutcomes,
  favorableOutcomes = [],
  highlightedOutcome,
}: OutcomeListProps): ReactNode {
  const columns = groupOutcomes(outcomes);
  const columnPitch = Math.min(MAX_COLUMN_PITCH, CANVAS_WIDTH / columns.length);
  const width = columnPitch - CELL_GAP;
  const height = ROW_PITCH - CELL_GAP;
  return columns.flatMap((column, columnIndex) =>
    column.map((outcome, row) => {
      const x = getRowItemX(columnIndex, columns.length, columnPitch);
      const y = top + (row + 0.5) * ROW_PITCH;
      const isFound = foundOutcomes.includes(outcome);
      const { text, tint } =
        WIDGET_TONES[favorableOutcomes.includes(outcome) ? 'green' : 'purple'];
      return (
        <G key={outcome}>
          <Rect
            x={x - width / 2}
            y={y - height / 2}
            width={width}
            height={height}
            rx={9}
            fill={isFound ? tint : colors.background}
            stroke={outcome === highlightedOutcome ? text : 'none'}
            strokeWidth={2}
          />
          <CanvasText
            x={x}
            y={y}
            size={16}
            color={isFound ? text : colors.textSecondary}
          >
            {formatSymbols(
              isFound ? outcome : outcome[0].padEnd(outcome.length, '?'),
            )}
          </CanvasText>
        </G>
      );
    }),
  );
}
