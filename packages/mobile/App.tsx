// The root component: providers around one navigator. The entry point passes in
// the services and the store.

import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import LocationProblemDialog from './src/components/app/LocationProblemDialog';
import NoticeBanner from './src/components/app/NoticeBanner';
import ThemeProvider from './src/components/app/ThemeProvider';
import WorkoutFailureDialog from './src/components/app/WorkoutFailureDialog';
import { ServicesContext } from './src/context/ServicesContext';
import RootNavigator from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/appServices';
import type { AppStore } from './src/store';

interface AppProps {
  services: AppServices;
  store: AppStore;
}

export default function App({ services, store }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={services.i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <RootNavigator />
                <NoticeBanner />
                <LocationProblemDialog />
                <WorkoutFailureDialog />
              </ThemeProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
