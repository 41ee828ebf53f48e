import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createFileStorage } from '../../native/shared/fileStorage.js';
import { createInbox } from '../../src/services/glance/inbox.js';
import { widgetFace } from '../../src/services/glance/widgetFace.js';
import { disk, network, Paths } from './fakeDisk.js';
import { look, nodesOf, offersOf, UID } from './support.js';

jest.mock('expo-file-system', () => jest.requireActual('./fakeDisk.js'));
jest.mock('expo-image', () => jest.requireActual('./fakeDisk.js'));

// The library's own JavaScript runs, down to the native module that it looks up as it loads.
const native = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = native;
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { createAndroidWidget } = jest.requireActual('../../native/android/widget.jsx');

/** Starts as a new process would, with nothing but what is on disk. */
function start(size = { width: 340, height: 300 }) {
  const info = { widgetName: 'DuelWidget', widgetId: 1, ...size };
  native.getWidgetInfo.mockResolvedValue([info]);
  const storage = createFileStorage(Paths.document);
  const inbox = createInbox(storage);
  const widget = createAndroidWidget({ storage, inbox });
  const task = registerTask.mock.lastCall[1]();
  const send = (widgetAction, rest) => task({ ...info, widgetAction, ...rest });
  const tap = ({ clickAction, clickActionData }) =>
    send('WIDGET_CLICK', { clickAction, clickActionData: JSON.stringify(clickActionData) });
  return { widget, inbox, send, tap };
}

const drawn = () => nodesOf(native.drawWidgetById.mock.lastCall[0].light).map(({ props }) => props);
const labelled = (label) => drawn().find(({ accessibilityLabel }) => accessibilityLabel === label);
const texts = () => drawn().flatMap(({ text }) => text ?? []);

test('five taps, each in a new process, end on the link to the results', async () => {
  const offers = offersOf(5);
  await start().widget.show(widgetFace(offers, look));
  for (const { games } of offers) await start().tap(labelled(`${games[0].name} wins`));

  expect(labelled('See results')).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'laurel://results' },
  });
  expect(new Set(start().inbox.read(UID))).toEqual(
    new Set(
      offers.map(({ duel }) => ({ ...duel, choice: `win_${duel.aId}`, at: expect.any(Number) })),
    ),
  );
});

test('two quick taps on one pair give one answer', async () => {
  const { widget, inbox, tap } = start();
  await widget.show(widgetFace(offersOf(5), look));
  await Promise.all([labelled('Game 1 wins'), labelled('Game 2 wins')].map(tap));
  expect(inbox.read(UID)).toMatchObject([{ choice: 'win_1' }]);

  await tap(labelled('Haven’t played Game 4'));
  expect(texts()).toContain('3 of 5');
});

test('a tap that is handled after the pairs were renewed still counts', async () => {
  const { widget, inbox, tap } = start();
  const offers = offersOf(1);
  await widget.show(widgetFace(offers, look));
  const staleButton = labelled('Game 2 wins');

  await widget.show(widgetFace(offersOf(5), look));
  await tap(staleButton);
  expect(inbox.read(UID)).toMatchObject([{ id: offers[0].duel.id, choice: 'win_2' }]);
  expect(texts()).toContain('1 of 5');
});

test('the displayed covers stay until a newer face is drawn', async () => {
  const { widget } = start();
  const [first, second, third] = offersOf(3).map((offer) => widgetFace([offer], look));
  await widget.show(first);

  const superseded = widget.show(second);
  network.fetch.mockReturnValue(new Promise(() => {}));
  widget.show(third);
  await superseded;
  expect(disk.has('file:///documents/covers/cover1.jpg')).toBe(true);
});

test.each([
  [250, 110],
  [380, 180],
  [300, 420],
])('covers keep their shape and fit a widget of %i by %i', async (width, height) => {
  network.fetch
    .mockResolvedValueOnce({ width: 264, height: 352 })
    .mockResolvedValueOnce({ width: 264, height: 176 });
  await start({ width, height }).widget.show(widgetFace(offersOf(1), look));

  const [tall, wide] = drawn().filter(({ image }) => image);
  expect(tall.imageWidth / tall.imageHeight).toBeCloseTo(0.75, 1);
  expect(wide.imageWidth / wide.imageHeight).toBeCloseTo(1.5, 1);
  expect(tall.imageHeight).toBeLessThan(height - 36);
  expect(wide.imageWidth).toBeLessThan(width / 2);
});

test('offline, covers that the app has shown before still reach the widget', async () => {
  disk.set('file:///cache/cover1.jpg', '{"width": 3, "height": 4}');
  network.fetch.mockResolvedValue(null);
  await start().widget.show(widgetFace(offersOf(1), look));
  expect(drawn().flatMap(({ image }) => image?.uri ?? [])).toEqual([
    'file:///documents/covers/cover1.jpg',
  ]);
  expect(texts()).toContain('Game 2');
});

test.each([undefined, '{"pairs": [{"du'])(
  'with %s stored, the widget leads to the app',
  async (stored) => {
    if (stored) disk.set('file:///documents/glance/widget', stored);
    await start().send('WIDGET_ADDED');
    expect(labelled('Sign in').clickAction).toBe('OPEN_URI');
  },
);
