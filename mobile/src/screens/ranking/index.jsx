import { Screen } from '../../components/index.js';

export function RankingScreen() {
  return <Screen />;
}
