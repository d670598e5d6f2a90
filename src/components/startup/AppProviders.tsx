import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import '../../i18n';
import type { Adapters } from '../../platform/adapters';
import { AdaptersContext } from '../../platform/AdaptersContext';
import { createAppStore } from '../../store/createStore';
import { ScreenMetricsProvider } from '../common/ScreenMetricsProvider';
import { RichTextProvider } from '../richText/RichTextProvider';
import { CrashBoundary } from './CrashBoundary';
import { RecordsLoader } from './RecordsLoader';

interface AppProvidersProps {
  adapters: Adapters;
  /** Mounted once the stored records have loaded. */
  children: ReactNode;
}

export function AppProviders({
  adapters,
  children,
}: AppProvidersProps): ReactElement {
  const [store] = useState(() => createAppStore(adapters));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <ScreenMetricsProvider>
            <CrashBoundary>
              <StoreProvider store={store}>
                <RichTextProvider>
                  <RecordsLoader>{children}</RecordsLoader>
                </RichTextProvider>
              </StoreProvider>
            </CrashBoundary>
          </ScreenMetricsProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
