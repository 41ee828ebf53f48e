import { createWidget } from 'expo-widgets';
import { createIosWidget } from '../../native/ios/widget.js';
import { createInbox } from '../../src/services/glance/inbox.js';
import { signedOutFace, widgetFace } from '../../src/services/glance/widgetFace.js';
import { disk, network, widgetCovers } from './fakeDisk.js';
import { look, memoryStorage, nodesOf, offersOf, UID } from './support.js';
import { startWidgetRuntime } from './widgetRuntime.js';

jest.mock('expo-file-system', () => jest.requireActual('./fakeDisk.js'));
jest.mock('expo-image', () => jest.requireActual('./fakeDisk.js'));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(), widgetsDirectory: 'file:///group' }));
// The widget gets these from its runtime, never from the app.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const runtime = startWidgetRuntime();

/** The real widget and runtime. Only what Swift does, keeping and merging the props, is redone. */
function install(widgetFamily = 'systemMedium') {
  let props = {};
  let timestamp;
  createWidget.mockReturnValue({
    getTimeline: async () => (timestamp ? [{ props }] : []),
    updateSnapshot(next) {
      props = next;
      timestamp = Date.now();
    },
  });
  const inbox = createInbox(memoryStorage());
  const widget = createIosWidget({ inbox });
  const [, layout] = createWidget.mock.lastCall;

  const nodes = () => nodesOf(runtime.render(layout, props, { widgetFamily, timestamp }));
  const ofType = (wanted) =>
    nodes()
      .filter(({ type }) => type === wanted)
      // A native button keeps the timestamp of the timeline entry that drew it.
      .map((node) => ({ ...node.props, timestamp }));
  return {
    inbox,
    widget,
    nodes,
    ofType,
    stored: () => props,
    texts: () => ofType('TextView').map(({ text }) => text),
    press(button) {
      const environment = { widgetFamily, target: button.target, timestamp: button.timestamp };
      props = { ...props, ...runtime.press(layout, props, environment) };
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(['systemMedium', 'systemLarge'])('%s', (family) => {
  test('five taps go through five pairs and end on the link to the results', async () => {
    const { widget, inbox, nodes, ofType, texts, press } = install(family);
    const offers = offersOf(5);
    await widget.show(widgetFace(offers, look));

    offers.forEach(({ games }, index) => {
      expect(texts()).toEqual(
        expect.arrayContaining([`${index + 1} of 5`, games[0].name, games[1].name]),
      );
      press(ofType('Button').at(-1));
    });
    expect(texts()).toContain('See results');
    expect(nodes()[0].props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: 'laurel://results',
    });

    await widget.collect();
    expect(new Set(inbox.read(UID))).toEqual(
      new Set(
        offers.map(({ duel }) => ({ ...duel, choice: `win_${duel.bId}`, at: expect.any(Number) })),
      ),
    );
  });

  test('covers are local files, fitted whole', async () => {
    const { widget, ofType } = install(family);
    await widget.show(widgetFace(offersOf(5), look));
    expect(ofType('ImageView')).toHaveLength(2);
    for (const { uiImage, modifiers } of ofType('ImageView')) {
      expect(disk.has(uiImage)).toBe(true);
      expect(modifiers).toContainEqual({ $type: 'aspectRatio', contentMode: 'fit' });
    }
  });

  test('a pool game can be answered as not played', async () => {
    const { widget, inbox, ofType, texts, press } = install(family);
    await widget.show(widgetFace(offersOf(2).slice(1), look));
    expect(texts()).toContain('Haven’t played');
    press(ofType('Button')[0]);
    await widget.collect();
    expect(inbox.read(UID)).toMatchObject([{ choice: 'unplayed_4' }]);
  });
});

test('a repeated tap does not answer the next pair', async () => {
  const { widget, ofType, texts, press } = install();
  await widget.show(widgetFace(offersOf(5), look));
  const [button] = ofType('Button');
  press(button);
  press(button);
  expect(texts()).toContain('2 of 5');
});

test('a tap made while new pairs load is kept', async () => {
  const { widget, inbox, ofType, press } = install();
  await widget.show(widgetFace(offersOf(1), look));
  const renewing = widget.show(widgetFace(offersOf(5), look));
  press(ofType('Button')[0]);
  await renewing;
  expect(inbox.read(UID)).toMatchObject([{ choice: 'win_1' }]);
});

test('the first tap on a replaced pair counts, and does not answer the new pair', async () => {
  const { widget, inbox, ofType, texts, press } = install();
  const offers = offersOf(1);
  await widget.show(widgetFace(offers, look));
  const staleButtons = ofType('Button');

  jest.advanceTimersByTime(1000);
  await widget.show(widgetFace(offersOf(5), look));
  staleButtons.forEach(press);
  await widget.collect();
  expect(inbox.read(UID)).toMatchObject([{ id: offers[0].duel.id, choice: 'win_1' }]);
  expect(texts()).toContain('1 of 5');
});

test('a tap made while earlier answers are written to the inbox is kept', async () => {
  const { widget, inbox, ofType, press } = install();
  await widget.show(widgetFace(offersOf(2), look));
  press(ofType('Button')[0]);

  const { add } = inbox;
  jest.spyOn(inbox, 'add').mockImplementationOnce((answer) => {
    add(answer);
    press(ofType('Button')[0]);
  });
  await widget.show(widgetFace(offersOf(5), look));
  expect(inbox.read(UID)).toHaveLength(2);
});

test('the signed-out widget holds nothing of the account', async () => {
  const { widget, stored } = install();
  await widget.show(widgetFace(offersOf(5), look));
  await widget.show(signedOutFace(look));
  expect(stored()).toEqual(signedOutFace(look));
});

test('a game that is in several pairs has its cover in each', async () => {
  const { widget, stored } = install();
  await widget.show(widgetFace([...offersOf(1), ...offersOf(1)], look));
  const covers = stored().pairs.flatMap(({ sides }) => sides.map(({ cover }) => cover?.ratio));
  expect(covers).toEqual([0.75, 0.75, 0.75, 0.75]);
});

test('games without a cover keep their titles, and the props stay fit for a property list', async () => {
  const { widget, texts, stored } = install();
  network.fetch.mockResolvedValue(null);
  const [offer] = offersOf(1);
  offer.games[0].coverImageId = null;
  await widget.show(widgetFace([offer], look));

  expect(texts()).toEqual(expect.arrayContaining(['Game 1', 'Game 2']));
  expect(JSON.stringify(stored(), (_, value) => value ?? null)).not.toContain('null');
});

test('signing out removes the covers, even those still on their way', async () => {
  const { widget, texts } = install();
  await widget.show(widgetFace(offersOf(1), look));
  expect(widgetCovers()).toHaveLength(2);

  await Promise.all([widget.show(widgetFace(offersOf(5), look)), widget.show(signedOutFace(look))]);
  expect(texts()).toContain('Sign in');
  expect(widgetCovers()).toEqual([]);
});

test('the placeholder draws without props', () => {
  expect(install().nodes()).toMatchObject([{ type: 'SpacerView' }]);
});
