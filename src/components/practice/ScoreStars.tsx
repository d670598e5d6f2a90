import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StarIcon from 'lucide-react-native/icons/star';
import { colors, spacing } from '../../config/theme';
import { EnterTransition } from '../common/EnterTransition';
import { Icon } from '../common/Icon';

const STAR_DELAY_MS = 160;
const ARC_CURVATURE = 6;

interface ScoreStarsProps {
  filledCount: number;
  starCount: number;
}

/** An arc of stars that arrive one by one. */
export function ScoreStars({
  filledCount,
  starCount,
}: ScoreStarsProps): ReactElement {
  const { t } = useTranslation('practice');
  const centerIndex = (starCount - 1) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.stars', { filledCount, starCount })}
      style={styles.stars}
    >
      {Array.from({ length: starCount }, (_, starIndex) => (
        <EnterTransition
          key={starIndex}
          effect="scale"
          delayMs={(starIndex + 1) * STAR_DELAY_MS}
          style={{ marginTop: ARC_CURVATURE * (starIndex - centerIndex) ** 2 }}
        >
          {starIndex < filledCount ? (
            <Icon
              glyph={StarIcon}
              size={52}
              color={colors.accent}
              fill={colors.accent}
            />
          ) : (
            <View style={styles.emptyStar}>
              <Icon glyph={StarIcon} size={52} color={colors.textInverse} />
            </View>
          )}
        </EnterTransition>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  emptyStar: { opacity: 0.3 },
});
