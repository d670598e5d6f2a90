import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { CompetitionId } from '../../types/content';
import { useContentFrameStyle, useScrollContentStyle } from './contentFrame';
import { GradientBackdrop } from './GradientBackdrop';
import { Screen } from './Screen';

/** How far the first card reaches into the gradient. */
const CARD_OVERLAP = 36;
/** Covers the top inset and a pull past the top of the scroll view. */
const BACKDROP_EXTRA_HEIGHT = 220;
const ESTIMATED_HERO_HEIGHT = 200;

interface HeroScreenProps {
  competitionId: CompetitionId;
  /** Light content on the gradient. It ends at the top edge of the first card. */
  hero: ReactNode;
  /** Light controls that stay on the gradient while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

interface SectionProps {
  children: ReactNode;
}

function HeroSection({ children }: SectionProps): ReactElement {
  return <View style={useContentFrameStyle()}>{children}</View>;
}

function CardSection({ children }: SectionProps): ReactElement {
  const { gap } = useScreenMetrics();
  const contentStyle = useScrollContentStyle();
  return (
    <View style={styles.grow}>
      <View style={styles.cardBackground} />
      <View style={[contentStyle, { gap }]}>{children}</View>
    </View>
  );
}

/** A screen whose cards scroll up over the competition's gradient. */
export function HeroScreen({
  competitionId,
  hero,
  header,
  footer,
  scrollRef,
  children,
}: HeroScreenProps): ReactElement {
  const [heroHeight, setHeroHeight] = useState(ESTIMATED_HERO_HEIGHT);
  return (
    <Screen
      backdrop={
        <GradientBackdrop
          competitionId={competitionId}
          height={heroHeight + BACKDROP_EXTRA_HEIGHT}
        />
      }
      header={header}
      footer={footer}
    >
      <ScrollView ref={scrollRef} contentContainerStyle={styles.grow}>
        <View
          onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}
        >
          <HeroSection>{hero}</HeroSection>
        </View>
        <CardSection>{children}</CardSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cardBackground: {
    position: 'absolute',
    top: CARD_OVERLAP,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
});
