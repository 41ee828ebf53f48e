import { Screen } from '../../components/index.js';

export function ExportScreen() {
  return <Screen />;
}
