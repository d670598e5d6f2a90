import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  cardPaddings,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  TABLET_SCALE,
} from '../../config/theme';
import {
  ScreenMetricsContext,
  type ScreenMetrics,
} from '../../hooks/useScreenMetrics';
import { useAdapters } from '../../platform/AdaptersContext';

/** The window width, in units of unscaled text, that two columns of labels need. */
const TWO_COLUMN_MIN_WIDTH = 290;

interface ScreenMetricsProviderProps {
  children: ReactNode;
}

function calculateMetrics(
  windowWidth: number,
  windowHeight: number,
  fontScale: number,
): ScreenMetrics {
  const isTablet = Math.min(windowWidth, windowHeight) >= sizes.tabletShortEdge;
  const layoutScale = isTablet ? TABLET_SCALE : 1;
  const textScale = layoutScale * Math.min(fontScale, MAX_FONT_SCALE);
  const isTwoPane = isTablet && windowWidth > windowHeight;
  const gutter = isTablet ? spacing.xxl : spacing.lg;
  const availableWidth = windowWidth - 2 * gutter;
  return {
    windowWidth,
    windowHeight,
    isTablet,
    isTwoPane,
    isSingleColumn: windowWidth / textScale < TWO_COLUMN_MIN_WIDTH,
    layoutScale,
    textScale,
    gutter,
    gap: isTablet ? spacing.lg : spacing.md,
    cardPadding: isTablet ? cardPaddings.tablet : cardPaddings.phone,
    paneWidth: isTwoPane
      ? (Math.min(availableWidth, sizes.twoPaneMaxWidth) - spacing.xl) / 2
      : Math.min(availableWidth, sizes.columnMaxWidth),
  };
}

export function ScreenMetricsProvider({
  children,
}: ScreenMetricsProviderProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { useFontScale } = useAdapters();
  const fontScale = useFontScale();
  const metrics = useMemo(
    () => calculateMetrics(width, height, fontScale),
    [width, height, fontScale],
  );
  return (
    <ScreenMetricsContext value={metrics}>{children}</ScreenMetricsContext>
  );
}
