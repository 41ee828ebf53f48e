import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationRoot } from '../components/index.js';
import { AboutScreen } from './about/index.jsx';
import { AddMoreScreen } from './add-more/index.jsx';
import { ExportScreen } from './export/index.jsx';
import { GameScreen } from './game/index.jsx';
import { ImportScreen } from './import/index.jsx';
import { signedOutLinking } from './linking.js';
import { NotMeasuredScreen } from './not-measured/index.jsx';
import { OnboardingScreen } from './onboarding/index.jsx';
import { PlatformsScreen } from './platforms/index.jsx';
import { ResultsScreen } from './results/index.jsx';
import { SeriesScreen } from './series/index.jsx';
import { SignInScreen } from './sign-in/index.jsx';
import { Tabs } from './Tabs.jsx';
import { useLinking } from './useLinking.js';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export function SignedOutNavigation() {
  return (
    <NavigationRoot linking={signedOutLinking}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

/**
 * `needsOnboarding` only picks the first screen, so removing the last game later leaves the
 * player where they are. Children sit inside the container, where they can navigate.
 */
export function SignedInNavigation({ needsOnboarding, children }) {
  const linked = useLinking({ needsOnboarding });
  return (
    <NavigationRoot {...linked}>
      <Stack.Navigator
        initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="AddMore" component={AddMoreScreen} />
        <Stack.Screen name="Game" component={GameScreen} />
        <Stack.Screen name="Series" component={SeriesScreen} />
        <Stack.Screen name="NotMeasured" component={NotMeasuredScreen} />
        <Stack.Screen name="Platforms" component={PlatformsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
      </Stack.Navigator>
      {children}
    </NavigationRoot>
  );
}
