import { Screen } from '../../components/index.js';

export function ImportScreen() {
  return <Screen />;
}
