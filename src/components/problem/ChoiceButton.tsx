import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
} from '../../config/theme';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type {
  ChoiceLetter,
  FigureId,
  RichTextSource,
} from '../../types/content';
import { PressableCard } from '../common/Card';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Typography } from '../common/Typography';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';

export const LETTER_TILE_SIZE = 30;

export type ChoiceMark = 'correct' | 'incorrect' | 'crossedOut';

interface ChoiceButtonProps {
  letter: ChoiceLetter;
  text: RichTextSource;
  figureId?: FigureId;
  isSelected: boolean;
  mark?: ChoiceMark;
  /** The button is disabled without it. */
  onPress?(): void;
}

export function ChoiceButton({
  letter,
  text,
  figureId,
  isSelected,
  mark,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  const { layoutScale } = useScreenMetrics();
  const isCrossedOut = mark === 'crossedOut';
  const outcome = isCrossedOut ? undefined : mark;
  const isHighlighted = isSelected && outcome === undefined;
  const tileSize = LETTER_TILE_SIZE * layoutScale;

  return (
    <PressableCard
      role="radio"
      label={t(`choice.${mark ?? 'label'}`, {
        letter,
        text: getSpokenText(text),
      })}
      aria-checked={isSelected}
      disabled={onPress === undefined}
      onPress={onPress}
      tone={isHighlighted ? 'selected' : outcome}
      style={[
        styles.button,
        figureId === undefined && styles.textButton,
        { minHeight: sizes.buttonHeight * layoutScale },
      ]}
    >
      <View
        style={[
          styles.letterTile,
          isHighlighted && styles.selectedLetterTile,
          { width: tileSize, height: tileSize },
        ]}
      >
        <Typography
          variant="subheading"
          color={isHighlighted ? colors.textInverse : colors.textSecondary}
          maxFontScale={1.2}
        >
          {letter}
        </Typography>
      </View>
      <View style={[styles.content, isCrossedOut && styles.dimmed]}>
        {figureId === undefined ? (
          <RichText source={text} variant="choice" />
        ) : (
          <FigureView figureId={figureId} enlargeable={false} />
        )}
      </View>
      {isCrossedOut && <View style={styles.strikethrough} />}
      {outcome !== undefined && (
        <View style={styles.outcome}>
          <OutcomeIcon outcome={outcome} size={22} />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    gap: 0,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  letterTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLetterTile: { backgroundColor: colors.primary },
  content: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  dimmed: { opacity: 0.45 },
  strikethrough: {
    position: 'absolute',
    top: '50%',
    left: spacing.sm,
    right: spacing.sm,
    height: borderWidths.regular,
    backgroundColor: colors.textSecondary,
  },
  outcome: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
});
