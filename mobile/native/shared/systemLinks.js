import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

/** Passes on each link that the system opens the app with, once. */
export function receiveSystemLinks(links) {
  function take() {
    const url = Linking.getLinkingURL();
    if (!url) return;
    Linking.clearInitialURL();
    links.open(url);
  }
  take();
  Linking.addEventListener('url', take);
  // After a widget tap on Android this code is already running when "See results" creates the
  // first screen, and React Native sends no `url` event for that.
  AppState.addEventListener('change', take);
}
