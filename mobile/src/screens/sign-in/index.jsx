import { Screen } from '../../components/index.js';

export function SignInScreen() {
  return <Screen />;
}
