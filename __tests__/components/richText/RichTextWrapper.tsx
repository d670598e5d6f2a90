import { ScreenMetricsProvider } from '../../../src/components/common/ScreenMetricsProvider';
import { RichTextProvider } from '../../../src/components/richText/RichTextProvider';
import { AdaptersContext } from '../../../src/platform/AdaptersContext';

// react-native-render-html warns about frequent updates while performance.now() is near 0.
jest.advanceTimersByTime(1000);

export function RichTextWrapper({ children, fontScale = 1 }) {
  return (
    <AdaptersContext value={{ useFontScale: () => fontScale }}>
      <ScreenMetricsProvider>
        <RichTextProvider>{children}</RichTextProvider>
      </ScreenMetricsProvider>
    </AdaptersContext>
  );
}
