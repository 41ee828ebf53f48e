import { Screen } from '../../components/index.js';

export function YouScreen() {
  return <Screen />;
}
