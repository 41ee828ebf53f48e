import { Screen } from '../../components/index.js';

export function AddMoreScreen() {
  return <Screen />;
}
