/** Runs the release's entry for each test, and fails it on a warning or a fault in what is drawn. */
import { format } from 'node:util';
import { act, configure, render, screen, within } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Profiler } from 'react';
import { AppRegistry, AppState, DeviceEventEmitter, Linking, Modal } from 'react-native';
import { i18n } from '../../../src/locales/index.js';
import { createSessionKeeper } from '../../../src/store/session/keeper.js';
import { nativeFaultsIn } from './nativeFaults.js';

// Watched only so that each test can end its session.
jest.mock('../../../src/store/session/keeper.js', () => {
  const actual = jest.requireActual('../../../src/store/session/keeper.js');
  return { createSessionKeeper: jest.fn(actual.createSessionKeeper) };
});

// With a cold cache, Jest compiles React Native's lazily loaded modules in the middle of a test.
configure({ asyncUtilTimeout: 120_000 });

for (const source of [AppState, Linking]) {
  source.addEventListener = (event, listener) => DeviceEventEmitter.addListener(event, listener);
}

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index.js');
const App = registerComponent.mock.lastCall[1]();

const faults = new Set();
let modal = null;
let pendingInspection = null;

function inspectViews() {
  pendingInspection = null;
  if (!screen.isDetached) nativeFaultsIn(screen.toJSON()).forEach((fault) => faults.add(fault));
}

function inspectCommit() {
  if (screen.isDetached) return;
  // One action commits several times, and walking the tree is slow, so only the last is walked.
  pendingInspection ??= Promise.resolve().then(inspectViews);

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
    <Profiler id="app" onRender={inspectCommit}>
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
  await Promise.all(createSessionKeeper.mock.results.map(({ value }) => value.read().end?.()));
  expect([...faults]).toEqual([]);
});
