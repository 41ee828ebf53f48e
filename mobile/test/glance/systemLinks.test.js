import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { receiveSystemLinks } from '../../native/shared/systemLinks.js';
import { createLinks, linkTo } from '../../src/services/glance/links.js';

let mockUrl = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockUrl,
  clearInitialURL: () => (mockUrl = null),
  addEventListener: jest.fn(),
}));

const emit = ({ addEventListener }) => addEventListener.mock.lastCall[1]();

function start(url) {
  mockUrl = url;
  const links = createLinks();
  receiveSystemLinks(links);
  return links;
}

test.each([
  ['with no url event', [AppState]],
  ['with one', [Linking, AppState]],
])('a link that brings the running app forward %s is followed once', (_, sources) => {
  const follow = jest.fn();
  start(null).subscribe(follow);
  mockUrl = linkTo.results();
  sources.forEach(emit);
  expect(follow.mock.calls).toEqual([[linkTo.results()]]);
});

test('the link that started the app is still held when a provider’s sign-in returns', () => {
  const links = start(linkTo.search('okami'));
  mockUrl = 'laurel://signed-in?code=1';
  emit(Linking);
  expect(links.readPendingUrl()).toBe(linkTo.search('okami'));
});

test('a link that arrives between the first render and the subscription is followed', () => {
  const links = start(null);
  links.readPendingUrl();
  mockUrl = linkTo.results();
  emit(AppState);

  const follow = jest.fn();
  links.subscribe(follow);
  expect(follow.mock.calls).toEqual([[linkTo.results()]]);
});

test('a link that gave the first screen is not followed again', () => {
  const links = start(linkTo.results());
  links.readPendingUrl();
  const follow = jest.fn();
  links.subscribe(follow);
  expect(follow).not.toHaveBeenCalled();
});
