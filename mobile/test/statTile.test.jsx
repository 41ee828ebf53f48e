import { act, render, screen } from '@testing-library/react-native';
import { StatTile } from '../src/components/surfaces/StatTile.jsx';
import { i18n } from '../src/locales/index.js';

test('a mounted tile reformats its number when the language changes', async () => {
  render(<StatTile value={12500} label="Duels" />);
  expect(screen.getByText('12,500')).toBeOnTheScreen();

  await act(() => i18n.changeLanguage('es-ES'));
  expect(screen.getByText('12.500')).toBeOnTheScreen();
});
