import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CloseIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { borderWidths, colors, spacing } from '../../config/theme';
import type { Figure } from '../../types/content';
import { IconButton } from '../common/IconButton';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';
import { VectorImage } from '../common/VectorImage';

const ZOOM_FACTOR = 2;
const FIGURE_MARGIN = spacing.sm;

interface FigureViewerProps {
  figure: Figure;
  onClose(): void;
}

/** Fits `figure` to the screen. Zooming in doubles it, and it then scrolls in both directions. */
export function FigureViewer({
  figure,
  onClose,
}: FigureViewerProps): ReactElement {
  const { t } = useTranslation('richText');
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const fittedScale = Math.min(
    (viewport.width - 2 * FIGURE_MARGIN) / figure.width,
    (viewport.height - 2 * FIGURE_MARGIN) / figure.height,
  );
  const scale = isZoomed ? ZOOM_FACTOR * fittedScale : fittedScale;

  return (
    <>
      <HeaderBar>
        <IconButton
          label={t('closeFigure')}
          icon={CloseIcon}
          onPress={onClose}
        />
        <Typography
          variant="heading"
          role="heading"
          maxFontScale={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {t(isZoomed ? 'zoomedFigureTitle' : 'figureTitle')}
        </Typography>
        <IconButton
          label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
          icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </HeaderBar>
      <View style={[styles.canvas, { paddingBottom: insets.bottom }]}>
        <ScrollView
          onLayout={event => setViewport(event.nativeEvent.layout)}
          contentContainerStyle={styles.verticalContent}
        >
          <ScrollView
            horizontal
            contentContainerStyle={styles.horizontalContent}
          >
            <View accessible role="img" aria-label={figure.altText}>
              {scale > 0 && (
                <VectorImage
                  svg={figure.svg}
                  width={Math.floor(figure.width * scale)}
                  height={Math.floor(figure.height * scale)}
                />
              )}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  canvas: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: borderWidths.regular,
  },
  verticalContent: { flexGrow: 1 },
  horizontalContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: FIGURE_MARGIN,
  },
});
