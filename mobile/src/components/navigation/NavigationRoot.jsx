import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/index.js';

/** React Navigation's container in the app's colours, so nothing pale shows between screens. */
export function NavigationRoot(containerProps) {
  const { t } = useTranslation();
  const { primary, background } = useTheme().colors;
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, primary, background } }),
    [primary, background],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      {...containerProps}
    />
  );
}
