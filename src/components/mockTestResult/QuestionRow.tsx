import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FlagIcon from 'lucide-react-native/icons/flag';
import { getProblem } from '../../catalog/problems';
import { colors, spacing } from '../../config/theme';
import {
  findProblemChange,
  type ReviewQuestion,
} from '../../domain/mockTestReview/questions';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDuration } from '../../i18n/formatters';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Typography } from '../common/Typography';
import { formatQuestionTitle } from './questionText';

/** Aligns the cells from row to row, in units of unscaled text. */
const COLUMN_WIDTHS = { given: 46, key: 72, points: 34, time: 30 };
const TABLET_COLUMN_WIDTHS = { given: 70, key: 96, points: 48, time: 30 };

interface CellProps {
  column: keyof typeof COLUMN_WIDTHS;
  label: string;
  children?: ReactNode;
}

interface QuestionRowProps {
  question: ReviewQuestion;
  isKeyVisible: boolean;
  onPress(): void;
}

function Cell({ column, label, children }: CellProps): ReactElement {
  const { isTablet, textScale } = useScreenMetrics();
  const columnWidths = isTablet ? TABLET_COLUMN_WIDTHS : COLUMN_WIDTHS;
  return (
    <View style={[styles.cell, { minWidth: columnWidths[column] * textScale }]}>
      <Typography variant="caption" color={colors.textSecondary}>
        {label}
      </Typography>
      {children}
    </View>
  );
}

export function QuestionRow({
  question,
  isKeyVisible,
  onPress,
}: QuestionRowProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { outcome, answer, expectedAnswer, isFlagged } = question;
  const time = formatDuration(question.elapsedSeconds);
  const isFixed = question.missStatus === 'fixed';
  const hasChanged =
    findProblemChange(question, getProblem(question.problemId)) !== null;
  const spokenParts = [
    t(`outcomes.${outcome}`),
    answer !== null && t('table.spoken.given', { answer }),
    isKeyVisible
      ? t('table.spoken.key', { answer: expectedAnswer })
      : t('table.spoken.hiddenKey'),
    t('points', { count: question.points }),
    time,
    isFlagged && t('pace.notes.flagged'),
    isFixed && t('table.fixed'),
    hasChanged && t('table.changed'),
  ];

  const cells = (
    <View style={styles.cells}>
      <Cell column="given" label={t('table.given')}>
        <Typography variant="captionBold">
          {answer ?? t('table.noAnswer')}
        </Typography>
      </Cell>
      <Cell column="key" label={t('table.key')}>
        {isKeyVisible ? (
          <Typography variant="captionBold" color={colors.correctText}>
            {expectedAnswer}
          </Typography>
        ) : (
          <Icon glyph={EyeOffIcon} size={15} color={colors.textSecondary} />
        )}
      </Cell>
      <View style={styles.cells}>
        <Cell
          column="points"
          label={t('table.points', { count: question.points })}
        />
        <Cell column="time" label={time} />
      </View>
    </View>
  );

  return (
    <ListRow
      title={formatQuestionTitle(question)}
      leading={
        <View style={styles.icons}>
          <OutcomeIcon outcome={outcome} />
          {isFlagged && (
            <Icon
              glyph={FlagIcon}
              size={14}
              color={colors.incorrectText}
              fill={colors.incorrectText}
            />
          )}
        </View>
      }
      detail={
        <>
          {cells}
          {isFixed && (
            <Typography variant="captionBold" color={colors.correctText}>
              {t('table.fixed')}
            </Typography>
          )}
          {hasChanged && (
            <Typography variant="captionBold" color={colors.incorrectText}>
              {t('table.changed')}
            </Typography>
          )}
        </>
      }
      statusLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icons: { alignItems: 'center', gap: spacing.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
