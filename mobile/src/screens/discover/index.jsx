import { Screen } from '../../components/index.js';

export function DiscoverScreen() {
  return <Screen />;
}
