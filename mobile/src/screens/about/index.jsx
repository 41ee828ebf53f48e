import { Screen } from '../../components/index.js';

export function AboutScreen() {
  return <Screen />;
}
