import { Screen } from '../../components/index.js';

export function PlatformsScreen() {
  return <Screen />;
}
