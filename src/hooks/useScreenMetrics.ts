import { createContext, useContext } from 'react';

export interface ScreenMetrics {
  windowWidth: number;
  windowHeight: number;
  isTablet: boolean;
  /** True on a tablet in landscape. */
  isTwoPane: boolean;
  /** True if large text leaves too little width for two labels side by side. */
  isSingleColumn: boolean;
  /** Multiplies the size of art and controls. */
  layoutScale: number;
  /** Multiplies font sizes: `layoutScale` times the system text size. */
  textScale: number;
  /** The space between the content and the side of the screen. */
  gutter: number;
  /** The space between cards. */
  gap: number;
  cardPadding: number;
  /** The width of the single column, or of one of the two panes. */
  paneWidth: number;
}

export const ScreenMetricsContext = createContext<ScreenMetrics | null>(null);

export function useScreenMetrics(): ScreenMetrics {
  const metrics = useContext(ScreenMetricsContext);
  if (metrics === null) {
    throw new Error(
      'useScreenMetrics was called outside ScreenMetricsProvider',
    );
  }
  return metrics;
}
