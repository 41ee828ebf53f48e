import storage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { glanceServices } from './native/glance.js';
import { GradientText } from './native/GradientText.jsx';
import { filePicker } from './native/filePicker.js';
import { secrets } from './native/secrets.js';
import { sharing } from './native/sharing.js';
import { speech } from './native/speech.js';
import { startApp } from './src/App.jsx';

startApp({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  storage,
  secrets,
  sharing,
  speech,
  filePicker,
  GradientText,
  ...glanceServices,
});
