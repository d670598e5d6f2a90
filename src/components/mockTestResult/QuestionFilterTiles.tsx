import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import {
  filterQuestions,
  QUESTION_FILTERS,
  type QuestionFilter,
  type ReviewQuestion,
} from '../../domain/mockTestReview/questions';
import { useHaptics } from '../../hooks/useHaptics';
import { PressableCard } from '../common/Card';
import { Typography } from '../common/Typography';

/** All four tiles share one row on the narrowest phone. */
const MAX_TILE_FONT_SCALE = 1.2;

interface QuestionFilterTilesProps {
  questions: readonly ReviewQuestion[];
  selectedFilter: QuestionFilter;
  onSelect(filter: QuestionFilter): void;
}

export function QuestionFilterTiles({
  questions,
  selectedFilter,
  onSelect,
}: QuestionFilterTilesProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const haptics = useHaptics();

  function renderTile(filter: QuestionFilter): ReactElement {
    const isSelected = filter === selectedFilter;
    const title = t(`table.filters.${filter}`);
    const questionCount = filterQuestions(questions, filter).length;
    const color = isSelected ? colors.textInverse : colors.text;
    return (
      <View key={filter} style={styles.cell}>
        <PressableCard
          role="radio"
          label={`${title} ${questionCount}`}
          aria-checked={isSelected}
          onPress={() => {
            haptics.playSelection();
            onSelect(filter);
          }}
          style={[styles.tile, isSelected && styles.selectedTile]}
        >
          <Typography
            variant="subheading"
            color={color}
            maxFontScale={MAX_TILE_FONT_SCALE}
          >
            {questionCount}
          </Typography>
          <Typography
            variant="caption"
            color={color}
            maxFontScale={MAX_TILE_FONT_SCALE}
          >
            {title}
          </Typography>
        </PressableCard>
      </View>
    );
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {QUESTION_FILTERS.map(renderTile)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: 0,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  selectedTile: { backgroundColor: colors.text, borderColor: colors.text },
});
