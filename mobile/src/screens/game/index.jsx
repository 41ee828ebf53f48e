import { Screen } from '../../components/index.js';

export function GameScreen() {
  return <Screen />;
}
