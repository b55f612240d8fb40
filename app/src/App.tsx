import Feather from '@expo/vector-icons/Feather';
import type {NavigationState} from '@react-navigation/native';
import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useRef} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {FONTS} from 'src/constants';
import {languageRestored, useLocale} from 'src/i18n/language';
import AppNavigation from 'src/navigation';
import {persistor, store} from 'src/redux';

const FONT_FILES = {
  [FONTS.regular]: require('assets/fonts/Inter_400Regular.ttf'),
  [FONTS.medium]: require('assets/fonts/Inter_500Medium.ttf'),
  [FONTS.semibold]: require('assets/fonts/Inter_600SemiBold.ttf'),
  ...Feather.font,
};

export default function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const locale = useLocale();
  const place = useRef<NavigationState>(undefined);
  if (!fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <Provider store={store}>
          <PersistGate persistor={persistor} onBeforeLift={() => languageRestored}>
            <StatusBar style="dark" />
            {/* Words are read as screens render, so a new language starts them afresh. */}
            <AppNavigation
              key={locale}
              initialState={place.current}
              onStateChange={state => (place.current = state)}
            />
          </PersistGate>
        </Provider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
