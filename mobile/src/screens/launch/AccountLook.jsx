import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../../locales/index.js';
import { selectIsLoaded, selectSettings } from '../../store/account/selectors.js';
import { ThemeProvider } from '../../theme/index.js';
import { useAccent } from './useAccent.js';

const selectLocale = (state) => selectIsLoaded(state) && selectSettings(state).locale;

/** Gives the signed-in screens the account's accent and language. */
export function AccountLook({ children }) {
  const locale = useSelector(selectLocale);
  useLayoutEffect(() => {
    if (locale) i18n.changeLanguage(locale);
  }, [locale]);
  return <ThemeProvider accent={useAccent()}>{children}</ThemeProvider>;
}
