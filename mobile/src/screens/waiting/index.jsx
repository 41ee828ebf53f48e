import { Screen } from '../../components/index.js';

export function WaitingScreen() {
  return <Screen />;
}
