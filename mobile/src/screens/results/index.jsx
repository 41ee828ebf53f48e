import { Screen } from '../../components/index.js';

export function ResultsScreen() {
  return <Screen />;
}
