import { ScreenMetricsProvider } from '../../../src/components/common/ScreenMetricsProvider';
import { AdaptersContext } from '../../../src/platform/AdaptersContext';
import { DialogContainer } from '../../../src/platform/native/DialogContainer';
import { useFontScale } from '../../../src/platform/native/useFontScale';

const dialogAdapters = { DialogContainer, useFontScale };

export function DialogProviders({ children }) {
  return (
    <AdaptersContext value={dialogAdapters}>
      <ScreenMetricsProvider>{children}</ScreenMetricsProvider>
    </AdaptersContext>
  );
}
