import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { CompetitionId } from '../../types/content';
import { GradientBackdrop } from '../common/GradientBackdrop';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Typography } from '../common/Typography';
import { ScoreStars } from './ScoreStars';

const MIN_MASCOT_SIZE = 88;
const MAX_MASCOT_SIZE = 210;
/** The height of everything but the mascot, on a phone. */
const RESERVED_HEIGHT = 560;

interface SummaryLayoutProps {
  competitionId: CompetitionId;
  title: string;
  correctCount: number;
  problemCount: number;
  actions: ReactNode;
  children: ReactNode;
}

/** The celebration at the end of a set of problems. */
export function SummaryLayout({
  competitionId,
  title,
  correctCount,
  problemCount,
  actions,
  children,
}: SummaryLayoutProps): ReactElement {
  const { windowHeight, isTwoPane, gap, textScale, layoutScale } =
    useScreenMetrics();
  const mascotSize = Math.max(
    MIN_MASCOT_SIZE,
    Math.min(
      MAX_MASCOT_SIZE,
      windowHeight - (RESERVED_HEIGHT * textScale) / layoutScale,
    ),
  );
  return (
    <Screen
      backdrop={<GradientBackdrop competitionId={competitionId} />}
      footer={<ScreenFooter isTransparent>{actions}</ScreenFooter>}
    >
      <ScreenScrollView
        contentContainerStyle={isTwoPane ? styles.panes : styles.column}
      >
        <View style={[styles.celebration, isTwoPane && styles.pane]}>
          <ScoreStars filledCount={correctCount} starCount={problemCount} />
          <Quin
            pose={correctCount > 0 ? 'celebrating' : 'encouraging'}
            size={mascotSize}
          />
        </View>
        <View style={[isTwoPane && styles.pane, { gap }]}>
          <Typography
            variant="title"
            role="heading"
            color={colors.textInverse}
            align="center"
            maxFontScale={1.2}
          >
            {title}
          </Typography>
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center' },
  panes: { flexDirection: 'row', alignItems: 'center' },
  pane: { flex: 1 },
  celebration: { alignItems: 'center' },
});
