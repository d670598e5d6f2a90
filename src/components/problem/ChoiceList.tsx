import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { getPlainText } from '../../domain/richText/plainText';
import {
  useScreenMetrics,
  type ScreenMetrics,
} from '../../hooks/useScreenMetrics';
import {
  CHOICE_LETTERS,
  type ChoiceLetter,
  type FigureId,
  type RichTextSource,
} from '../../types/content';
import { Grid } from '../common/Grid';
import {
  ChoiceButton,
  LETTER_TILE_SIZE,
  type ChoiceMark,
} from './ChoiceButton';

/** The borders, padding and gaps of one choice. */
const CHOICE_FRAME_WIDTH = 44;
const AVERAGE_CHARACTER_WIDTH = 11;

/** The mark of each choice letter that has one. */
export type ChoiceMarks = Partial<Record<string, ChoiceMark>>;

interface ChoiceListProps {
  choices: readonly RichTextSource[];
  choiceFigures?: readonly FigureId[];
  selectedLetter: string;
  marks?: ChoiceMarks;
  /** Gives each text choice a row of its own. */
  isStacked?: boolean;
  /** The choices are read-only without it. */
  onSelect?(letter: ChoiceLetter): void;
}

/** Returns the most columns in which every choice fits on one line. */
function countTextColumns(
  choices: readonly RichTextSource[],
  metrics: ScreenMetrics,
): number {
  const maxLength = Math.max(
    ...choices.map(choice => getPlainText(choice).length),
  );
  const choiceWidth =
    CHOICE_FRAME_WIDTH +
    LETTER_TILE_SIZE * metrics.layoutScale +
    maxLength * AVERAGE_CHARACTER_WIDTH * metrics.textScale;
  const columnCounts = metrics.isTablet ? [5, 3, 2] : [2];
  return (
    columnCounts.find(count => count * choiceWidth <= metrics.paneWidth) ?? 1
  );
}

export function ChoiceList({
  choices,
  choiceFigures,
  selectedLetter,
  marks,
  isStacked = false,
  onSelect,
}: ChoiceListProps): ReactElement {
  const haptics = useHaptics();
  const metrics = useScreenMetrics();
  const pictureColumnCount = metrics.isTablet ? 3 : 2;
  const textColumnCount = isStacked ? 1 : countTextColumns(choices, metrics);
  const selectLetter = (letter: ChoiceLetter): void => {
    haptics.playSelection();
    onSelect?.(letter);
  };

  return (
    <View role="radiogroup">
      <Grid
        gap={spacing.sm}
        columnCount={choiceFigures ? pictureColumnCount : textColumnCount}
      >
        {CHOICE_LETTERS.map((letter, choiceIndex) => (
          <ChoiceButton
            key={letter}
            letter={letter}
            text={choices[choiceIndex]}
            figureId={choiceFigures?.[choiceIndex]}
            isSelected={letter === selectedLetter}
            mark={marks?.[letter]}
            onPress={
              onSelect && marks?.[letter] !== 'incorrect'
                ? () => selectLetter(letter)
                : undefined
            }
          />
        ))}
      </Grid>
    </View>
  );
}
