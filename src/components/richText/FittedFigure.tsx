import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MaximizeIcon from 'lucide-react-native/icons/maximize-2';
import { colors, sizes, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { Figure } from '../../types/content';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { VectorImage } from '../common/VectorImage';
import { FigureModal } from './FigureModal';

const MAX_PHONE_SCALE = 1.2;
const MAX_TABLET_SCALE = 1.7;
/** A figure grows past its natural size only up to this share of the window's height. */
const MAX_WINDOW_HEIGHT_RATIO = 0.28;

export interface FittedFigureProps {
  figure: Figure;
  /** Bounds the drawing; the enlarge icon is below it. */
  maxHeight?: number;
  enlargeable?: boolean;
}

export function FittedFigure({
  figure,
  maxHeight = Infinity,
  enlargeable = true,
}: FittedFigureProps): ReactElement {
  const { t } = useTranslation('richText');
  const { isTablet, layoutScale, windowHeight } = useScreenMetrics();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const scale = Math.min(
    isTablet ? MAX_TABLET_SCALE : MAX_PHONE_SCALE,
    Math.max(
      1,
      (MAX_WINDOW_HEIGHT_RATIO * layoutScale * windowHeight) / figure.height,
    ),
    maxHeight / figure.height,
  );

  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  const drawing = (
    <View style={[styles.frame, { width: figure.width * scale }]}>
      <View
        style={[styles.canvas, { aspectRatio: figure.width / figure.height }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <VectorImage svg={figure.svg} width="100%" height="100%" />
        </View>
      </View>
    </View>
  );

  if (!enlargeable) {
    return (
      <View
        accessible
        role="img"
        aria-label={figure.altText}
        style={styles.container}
      >
        {drawing}
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <SpringPressable
        label={figure.altText}
        accessibilityHint={t('enlargeHint')}
        onPress={() => setIsEnlarged(true)}
        style={styles.button}
      >
        {drawing}
        <Icon glyph={MaximizeIcon} size={14} color={colors.iconMuted} />
      </SpringPressable>
      <FigureModal
        figure={figure}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', flexShrink: 1, justifyContent: 'center' },
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
  },
  frame: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
  canvas: { width: '100%' },
});
