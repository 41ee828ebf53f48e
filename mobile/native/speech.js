import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Linking } from 'react-native';

/** @typedef {'heard' | 'silent' | 'denied' | 'offline' | 'unavailable' | 'cancelled'} Outcome */

const ERROR_OUTCOMES = {
  aborted: 'cancelled',
  interrupted: 'cancelled',
  network: 'offline',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
  'not-allowed': 'denied',
};

async function recognise({ locale, onWords, signal }) {
  const subscriptions = [];
  const on = (event, listener) => subscriptions.push(recogniser.addListener(event, listener));
  const abort = () => recogniser.abort();
  signal.addEventListener('abort', abort);
  try {
    return await new Promise((resolve) => {
      let outcome = 'silent';
      on('result', ({ results }) => {
        if (!results[0]?.transcript || signal.aborted) return;
        outcome = 'heard';
        onWords(results[0].transcript);
      });
      on('error', ({ error }) => {
        if (outcome !== 'heard') outcome = ERROR_OUTCOMES[error] ?? 'unavailable';
      });
      on('end', () => resolve(outcome));
      recogniser.start({
        lang: locale === 'en' ? 'en-US' : locale,
        interimResults: true,
        iosTaskHint: 'search',
      });
    });
  } finally {
    signal.removeEventListener('abort', abort);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Speech to text, given the platform's way to ask for the microphone and to open its settings. */
export function createSpeech({ requestPermission, openSettings }) {
  return {
    openSettings,

    /**
     * Listens for one phrase, calling `onWords` with all that has been heard so far.
     * @param {{locale: string, onWords: (words: string) => void, signal: AbortSignal}} options
     * @returns {Promise<Outcome>}
     */
    async listen(options) {
      if (!recogniser.isRecognitionAvailable()) return 'unavailable';
      const { granted } = await requestPermission();
      if (!granted) return 'denied';
      return options.signal.aborted ? 'cancelled' : recognise(options);
    },
  };
}

export const speech = createSpeech({
  requestPermission: () => recogniser.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
});
