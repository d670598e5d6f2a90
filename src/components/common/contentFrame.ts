import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';

interface ContentFrame {
  /** Keeps a single centered column on a tablet in landscape. */
  isNarrow: boolean;
  /** A footer takes over the bottom inset. */
  hasFooter: boolean;
}

export const ContentFrameContext = createContext<ContentFrame>({
  isNarrow: false,
  hasFooter: false,
});

/** Returns the style that centers a block and aligns it with the rest of the screen. */
export function useContentFrameStyle(): ViewStyle {
  const { isNarrow } = useContext(ContentFrameContext);
  const { isTwoPane, gutter } = useScreenMetrics();
  const contentWidth =
    isTwoPane && !isNarrow ? sizes.twoPaneMaxWidth : sizes.columnMaxWidth;
  return {
    width: '100%',
    maxWidth: contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
}

/** Returns the `contentContainerStyle` of a screen's scroll view or virtualized list. */
export function useScrollContentStyle(): ViewStyle {
  const { hasFooter } = useContext(ContentFrameContext);
  const { gutter } = useScreenMetrics();
  const insets = useSafeAreaInsets();
  return {
    ...useContentFrameStyle(),
    flexGrow: 1,
    paddingBottom: hasFooter ? gutter : gutter + insets.bottom,
  };
}
