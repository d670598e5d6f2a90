import { ScreenMetricsProvider } from '../../../src/components/common/ScreenMetricsProvider';
import { RichTextProvider } from '../../../src/components/richText/RichTextProvider';
import { AdaptersContext } from '../../../src/platform/AdaptersContext';

export function RichTextWrapper({ children, fontScale = 1 }) {
  return (
    <AdaptersContext value={{ useFontScale: () => fontScale }}>
      <ScreenMetricsProvider>
        <RichTextProvider>{children}</RichTextProvider>
      </ScreenMetricsProvider>
    </AdaptersContext>
  );
}
