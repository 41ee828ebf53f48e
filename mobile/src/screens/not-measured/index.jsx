import { Screen } from '../../components/index.js';

export function NotMeasuredScreen() {
  return <Screen />;
}
