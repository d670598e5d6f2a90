import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProblem } from '../../catalog/problems';
import { colors, radii, skillColors, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';

const FIGURE_MAX_HEIGHT = 130;

interface SourceProblemCardProps {
  problemId: string;
}

/** "In your problem": how the concept solves the problem that the lesson was opened from. */
export function SourceProblemCard({
  problemId,
}: SourceProblemCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { layoutScale } = useScreenMetrics();
  const { stem, figure, conceptApplication, skill } = getProblem(problemId);
  const { text, tint } = skillColors[skill];
  return (
    <Card style={[styles.card, { backgroundColor: tint, borderColor: tint }]}>
      <Typography variant="overline" role="heading" color={text}>
        {t('idea.inYourProblem')}
      </Typography>
      <View style={styles.problem}>
        <RichText source={stem} variant="caption" />
        {figure !== undefined && (
          <FigureView
            figureId={figure}
            maxHeight={FIGURE_MAX_HEIGHT * layoutScale}
          />
        )}
      </View>
      <RichText source={conceptApplication} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  problem: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
