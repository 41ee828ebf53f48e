import { startApp } from '@laurel/mobile/src/App.jsx';
import storage from '@react-native-async-storage/async-storage';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { GradientText } from './device/GradientText.jsx';
import { guardHistory } from './device/history.js';
import { emulatePhoneKeyboard } from './device/keyboard.js';
import './device/page.css';
import { filePicker } from './device/filePicker.js';
import { secrets } from './device/secrets.js';
import { sharing } from './device/sharing.js';
import { speech } from './device/speech.js';
import { startPhonePage } from './phone/index.js';
import { glanceServices } from './phone/services.js';
import { receiveLinks } from './phone/system.js';

// Tests share one build between servers on different ports, so they name theirs on the page.
const apiUrl = globalThis.LAUREL_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (location.pathname === '/phone') {
  startPhonePage({ apiUrl });
} else if (!isSignInPopup) {
  const forgetHistory = guardHistory();
  emulatePhoneKeyboard();
  receiveLinks(glanceServices.links);
  startApp({
    apiUrl,
    storage,
    secrets,
    forgetHistory,
    sharing,
    speech,
    filePicker,
    GradientText,
    ...glanceServices,
  });
}
