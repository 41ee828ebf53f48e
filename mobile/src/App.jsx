import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/index.js';
import { Launch } from './screens/launch/index.jsx';
import { ServicesProvider } from './services/context.js';
import { createSessionKeeper } from './store/session/keeper.js';
import { SessionProvider } from './store/session/SessionProvider.jsx';
import { fontAssets, ThemeProvider } from './theme/index.js';

function Screens() {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  if (!fontsLoaded && !fontError) return null;
  return (
    <ThemeProvider>
      <StatusBar style="light" />
      <Launch />
      <ToastHost />
    </ThemeProvider>
  );
}

function App({ services, keeper }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <SessionProvider keeper={keeper}>
              <Screens />
            </SessionProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Runs the app on the services that an entry point hands in.
 * @param {object} services Those below, and whatever else `native/` has for a phone.
 * @param {string} services.apiUrl
 * @param {object} services.storage AsyncStorage.
 * @param {{get: Function, set: Function, remove: Function}} services.secrets Holds the session.
 */
export function startApp(services) {
  SplashScreen.preventAutoHideAsync();
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${services.apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  const keeper = createSessionKeeper(services);
  registerRootComponent(() => <App services={services} keeper={keeper} />);
}
