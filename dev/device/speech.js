import { createSpeech } from '@laurel/mobile/native/speech.js';

/** A browser asks for the microphone by itself once it listens, and no page can open its settings. */
export const speech = createSpeech({ requestPermission: async () => ({ granted: true }) });
