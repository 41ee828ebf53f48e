import { Screen } from '../../components/index.js';

export function SeriesScreen() {
  return <Screen />;
}
