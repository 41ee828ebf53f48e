import { Screen } from '../../components/index.js';

export function DuelScreen() {
  return <Screen />;
}
