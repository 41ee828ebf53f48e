import { Screen } from '../../components/index.js';

export function SearchScreen() {
  return <Screen />;
}
