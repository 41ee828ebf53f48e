import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../../locales/index.js';
import { selectIsLoaded, selectSettings, selectTopGame } from '../../store/account/selectors.js';
import { ACCENTS, ThemeProvider } from '../../theme/index.js';

function selectAccent(state) {
  const { accent } = selectSettings(state);
  return accent === 'followTop' ? selectTopGame(state)?.coverColor : ACCENTS[accent];
}

const selectLocale = (state) => selectIsLoaded(state) && selectSettings(state).locale;

/** Gives the signed-in screens the account's accent and language. */
export function AccountLook({ children }) {
  const locale = useSelector(selectLocale);
  useLayoutEffect(() => {
    if (locale) i18n.changeLanguage(locale);
  }, [locale]);
  return <ThemeProvider accent={useSelector(selectAccent)}>{children}</ThemeProvider>;
}
