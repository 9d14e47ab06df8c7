import type { InitialState } from '@react-navigation/native';

import { AppProviders } from './AppProviders';
import type { AppServices } from './native/services';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: AppServices;
  /** The navigation state that a signed-in account starts from. Defaults to the Home tab. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps) {
  return (
    <AppProviders services={services}>
      <RootNavigator initialState={initialState} />
    </AppProviders>
  );
}
