import { i18n } from '../../locales/index.js';

// The language picked on Sign-in. It is only a convenience, so a storage failure is let go.
const KEY = 'laurel.language';

export function chooseLanguage(storage, locale) {
  i18n.changeLanguage(locale);
  storage.setItem(KEY, locale).catch(() => {});
}

export async function restoreLanguage(storage) {
  const locale = await storage.getItem(KEY).catch(() => null);
  if (locale) await i18n.changeLanguage(locale);
}
