import { useTheme } from './ThemeProvider.jsx';

const ROLES = {
  default: 'onSurface',
  muted: 'onSurfaceVariant',
  accent: 'primary',
  companion: 'tertiary',
  onAccent: 'onPrimary',
  fresh: 'fresh',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

/**
 * The colour of text and icons with a given meaning.
 * @param {keyof typeof ROLES} tone
 */
export function useTone(tone = 'default') {
  return useTheme().colors[ROLES[tone]];
}
