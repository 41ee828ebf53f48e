import { deviceLocale, i18n } from '../../locales/index.js';
import { ACCENTS, colorsFor } from '../../theme/colors.js';

/** The language and colours of the widget and shortcuts while there is no account to give them. */
export function signedOutLook() {
  return { t: i18n.getFixedT(deviceLocale()), colors: colorsFor(ACCENTS.a1) };
}
