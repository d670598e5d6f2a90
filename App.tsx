import type { ReactElement } from 'react';
import { AppProviders } from './src/components/startup/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Adapters } from './src/platform/adapters';

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator />
    </AppProviders>
  );
}
