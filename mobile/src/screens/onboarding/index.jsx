import { Screen } from '../../components/index.js';

export function OnboardingScreen() {
  return <Screen />;
}
