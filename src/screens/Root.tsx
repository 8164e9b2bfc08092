import type { Store } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ColorScheme } from '../components/themed';
import { appBackgrounded, appForegrounded, appStarted } from '../reducers/appEvents';
import type { RootState } from '../reducers/store';
import { Navigator } from './Navigator';

/** The whole app around a given store. */
export function Root({ store }: { store: Store<RootState> }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    store.dispatch(appStarted());
    const subscription = AppState.addEventListener('change', state => {
      store.dispatch(state === 'active' ? appForegrounded() : appBackgrounded());
    });
    // Android may destroy the activity, and with it the views, while the store lives on.
    return () => {
      subscription.remove();
      store.dispatch(appBackgrounded());
    };
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView role="main">
        <SafeAreaProvider>
          <ColorScheme value={scheme}>
            <Navigator />
          </ColorScheme>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
