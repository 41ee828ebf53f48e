/** Runs the release's entry for each test, and fails it on a warning or a fault in what is drawn. */
import { format } from 'node:util';
import { act, configure, render, screen, within } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Profiler } from 'react';
import { AppRegistry, AppState, DeviceEventEmitter, Linking, Modal } from 'react-native';
import { i18n } from '../../../src/locales/index.js';
import { createLifecycle } from '../../../src/store/session/lifecycle.js';
import { nativeFaultsIn } from './nativeFaults.js';

// Watched only so that each test can end its session.
jest.mock('../../../src/store/session/lifecycle.js', () => {
  const actual = jest.requireActual('../../../src/store/session/lifecycle.js');
  return { createLifecycle: jest.fn(actual.createLifecycle) };
});

configure({ asyncUtilTimeout: 30_000 });

for (const source of [AppState, Linking]) {
  source.addEventListener = (event, listener) => DeviceEventEmitter.addListener(event, listener);
}

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index.js');
const App = registerComponent.mock.lastCall[1]();

const faults = new Set();
let modal = null;

function inspect() {
  if (screen.isDetached) return;
  nativeFaultsIn(screen.toJSON()).forEach((fault) => faults.add(fault));

  const shown = screen.UNSAFE_queryAllByType(Modal)[0]?.instance;
  if (modal && shown && shown !== modal)
    faults.add('A modal replaced another, which iOS may refuse.');
  modal = shown;
}

/** What a finger can reach: the open modal, or else the screen. */
export const front = () => (modal ? within(screen.UNSAFE_getAllByType(Modal).at(-1)) : screen);

export function moveTo(appState) {
  AppState.currentState = appState;
  act(() => DeviceEventEmitter.emit('change', appState));
}

/** Draws the app and brings it to the front. Android can do so many times in one process. */
export function openApp() {
  render(
    <Profiler id="app" onRender={inspect}>
      <App />
    </Profiler>,
  );
  moveTo('active');
}

export function closeApp() {
  moveTo('background');
  screen.unmount();
}

export function openLink(url) {
  getLinkingURL.mockReturnValueOnce(url);
  act(() => DeviceEventEmitter.emit('url', { url }));
}

/** Android's Back. An open modal hears of it in place of the app. */
export function pressBack() {
  act(
    () =>
      void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')),
  );
}

beforeEach(() => {
  // Replies and timers are real, so updates come at any moment, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  faults.clear();
  i18n.changeLanguage('en');
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => faults.add(format(...parts)));
  }
  openApp();
});

afterEach(async () => {
  await Promise.all(createLifecycle.mock.results.map(({ value }) => value.end()));
  expect([...faults]).toEqual([]);
});
