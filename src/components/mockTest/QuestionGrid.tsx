import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagIcon from 'lucide-react-native/icons/flag';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
  tones,
} from '../../config/theme';
import {
  countAnswered,
  countFlagged,
  getAnswerStatus,
  type AnswerStatus,
} from '../../domain/mockTest/answers';
import type { AnswerSheet } from '../../store/MockTestSession';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

const CELL_GAP = spacing.sm;
const CELL_HEIGHT = 52;

const NUMBER_COLORS: Record<AnswerStatus, string> = {
  answered: colors.textInverse,
  invalid: tones.warning.text,
  empty: colors.textSecondary,
};

interface QuestionCellProps {
  questionIndex: number;
  status: AnswerStatus;
  isFlagged: boolean;
  isCurrent: boolean;
  onOpenQuestion(questionIndex: number): void;
}

interface QuestionGridHeadingProps {
  answerSheet: AnswerSheet;
}

interface QuestionGridProps {
  answerSheet: AnswerSheet;
  /** The available width, which decides the number of columns. */
  width: number;
  onOpenQuestion(questionIndex: number): void;
}

/** Returns the column count that spreads the questions evenly over the fewest rows that fit `width`. */
function countColumns(questionCount: number, width: number): number {
  const maxColumnCount = Math.floor(
    (width + CELL_GAP) / (sizes.touchTarget + CELL_GAP),
  );
  const rowCount = Math.ceil(questionCount / maxColumnCount);
  return Math.ceil(questionCount / rowCount);
}

function QuestionCell({
  questionIndex,
  status,
  isFlagged,
  isCurrent,
  onOpenQuestion,
}: QuestionCellProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const position = questionIndex + 1;
  return (
    <SpringPressable
      label={t(isFlagged ? 'grid.flaggedCell' : 'grid.cell', {
        position,
        status: t(`grid.statuses.${status}`),
      })}
      aria-selected={isCurrent}
      onPress={() => onOpenQuestion(questionIndex)}
      style={[styles.cell, styles[status], isCurrent && styles.current]}
    >
      {isCurrent && <View style={styles.currentInnerRing} />}
      {status === 'invalid' && (
        <Icon glyph={TriangleAlertIcon} size={14} color={tones.warning.text} />
      )}
      <Typography
        variant="subheading"
        color={NUMBER_COLORS[status]}
        maxFontScale={1.3}
      >
        {position}
      </Typography>
      {isFlagged && (
        <View style={styles.flag}>
          <Icon glyph={FlagIcon} size={12} fill={colors.text} />
        </View>
      )}
    </SpringPressable>
  );
}

const MemoizedQuestionCell = memo(QuestionCell);

export function QuestionGridHeading({
  answerSheet,
}: QuestionGridHeadingProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const flaggedCount = countFlagged(answerSheet.flags);
  return (
    <View style={styles.heading}>
      <Typography
        variant="heading"
        role="heading"
        maxFontScale={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {t('grid.title')}
      </Typography>
      <View style={styles.counts}>
        <Pill
          label={t('grid.answeredCount', {
            count: countAnswered(answerSheet.answers),
          })}
        />
        {flaggedCount > 0 && (
          <View
            accessible
            aria-label={t('grid.flaggedCount', { count: flaggedCount })}
          >
            <Pill
              icon={FlagIcon}
              tone={tones.warning}
              label={String(flaggedCount)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

export function QuestionGrid({
  answerSheet,
  width,
  onOpenQuestion,
}: QuestionGridProps): ReactElement {
  const { problemIds, answers, flags, currentQuestionIndex } = answerSheet;
  return (
    <Grid columnCount={countColumns(problemIds.length, width)} gap={CELL_GAP}>
      {problemIds.map((problemId, questionIndex) => (
        <MemoizedQuestionCell
          key={problemId}
          questionIndex={questionIndex}
          status={getAnswerStatus(answers[questionIndex])}
          isFlagged={flags[questionIndex]}
          isCurrent={questionIndex === currentQuestionIndex}
          onOpenQuestion={onOpenQuestion}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexGrow: 1 },
  counts: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: CELL_HEIGHT,
    borderRadius: radii.button,
    borderWidth: borderWidths.regular,
    borderBottomWidth: borderWidths.pressableBottom,
  },
  answered: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primary,
  },
  invalid: {
    borderColor: colors.incorrectIcon,
    backgroundColor: colors.incorrectTint,
  },
  empty: { borderColor: colors.border, backgroundColor: colors.surface },
  current: { borderWidth: borderWidths.regular + 1, borderColor: colors.text },
  currentInnerRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.md,
    borderWidth: borderWidths.regular,
    borderColor: colors.surface,
  },
  flag: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
