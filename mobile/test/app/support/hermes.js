/** Takes away what Node has and a phone lacks, so that code which leans on it fails here too. */
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const MISSING = new Map([
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
]);

MISSING.forEach((names, owner) => names.forEach((name) => delete owner[name]));

// React Native's own signals have neither `reason` nor `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });
