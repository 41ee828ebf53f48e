import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { linkTo } from '../../src/services/glance/links.js';
import { disk } from '../glance/fakeDisk.js';
import { system } from '../glance/fakeNotifications.js';
import { front, moveTo, openLink } from './support/phone.jsx';
import {
  answerDuel,
  continueWithGitHub,
  finishSeries,
  hold,
  pickGames,
  see,
  seeHeading,
  startWithGames,
  tap,
  type,
} from './support/player.js';

async function sharedFile(mimeType) {
  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType }),
  );
  return disk.get(shareAsync.mock.lastCall[0]);
}

test('a new player duels until Discover opens, keeps a card for later and then places it', async () => {
  await startWithGames(5);
  await tap('Discover', 'tab');
  await see('0 of 5 ranked');
  await tap('Duel to unlock');
  for (let duel = 0; duel < 4; duel += 1) await answerDuel();
  await seeHeading('Last duel');

  await tap('Open');
  await tap('Add to waiting list');
  await tap('Waiting', 'tab');
  await see('1 game to play later');
  await tap('Played it');
  await finishSeries();
  await tap('Close');
  await seeHeading('What will you play next?');
});

test('a held row leads to the game, its re-rank and its removal', async () => {
  const [first, second] = await startWithGames(4);
  await hold(/^No\. 2, /);
  await tap('Remove from collection');
  await tap('Remove');
  await see(`Removed ${second}`);

  await hold(/^No\. 1, /);
  await tap('See details');
  await seeHeading(first);
  await tap('Re-rank (5 matches)');
  await finishSeries();
  await tap('Close');
  await seeHeading('Beat 2 games');
});

test('the Top 100 shares its poster, and takes more games', async () => {
  await startWithGames(5);
  await tap('Top 100', 'radio');
  await see('5 of 100 places filled');
  await tap('Share');
  for (const cover of front().UNSAFE_getAllByType(Image)) {
    fireEvent(cover, 'load', { source: { width: 264, height: 352 } });
  }
  await tap('Share poster');
  expect(await sharedFile('image/jpeg')).toBeTruthy();
  await tap('Close');

  await tap('Add a game for No. 6');
  await tap(/./, 'checkbox');
  await tap('Add 1 game');
  await seeHeading('Not in your ranking yet');
});

test('search finds a game that is typed, and one that is spoken', async () => {
  await startWithGames(2);
  await tap('Search');
  await type('Search games', 'bloodborne');
  await screen.findByTestId('search-results');
  await see('Bloodborne');

  await tap('Search by voice');
  await see('Say the name of a game');
  await waitFor(() => expect(recogniser.start).toHaveBeenCalled());
  act(() => recogniser.emit('result', { results: [{ transcript: 'firewatch' }] }));
  act(() => recogniser.emit('end'));
  await tap(/^Add Firewatch/);
  await seeHeading('Where does Firewatch go?');
});

test('a file is imported, and comes back in the export', async () => {
  const uri = 'file:///cache/library.csv';
  disk.set(uri, 'Title\nFirewatch\nZelda\nQqqq Zzzz\n');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'library.csv' }] });

  await startWithGames(2);
  await tap('You', 'tab');
  await tap('Import games');
  await tap('Paste a list');
  await screen.findByLabelText('Your titles, one on each line');
  await tap('Back');
  await tap('Choose a CSV file');
  await tap(/Matched$/, 'tab');
  await tap('Firewatch');
  await seeHeading('Which game is it?');
  await tap('Done');
  await tap('Import 1 game');
  await see('2 titles have no game yet');
  await tap('Import 1 game');
  await tap('Later');

  await tap('Export my data');
  await tap('Export CSV');
  expect(await sharedFile('text/csv')).toContain('Firewatch');
});

test('the settings take effect at once', async () => {
  const [first] = await startWithGames(2);
  await tap('You', 'tab');
  await tap('Follow No. 1', 'radio');
  await see(new RegExp(`^From the cover of ${first}`));
  await tap('Platforms owned');
  await tap('PC', 'checkbox');
  await tap('Done');
  await tap('About');
  await see('Version 1.0.0');
  await tap('Back');
  await see('PC');
  await tap('Español', 'radio');
  await see('Idioma');
});

test('an answer on the Monday notification is replayed on returning', async () => {
  await startWithGames(6);
  await tap('You', 'tab');
  // Testing Library's role query does not match Android's switch component.
  fireEvent(await screen.findByLabelText('Weekly duel'), 'valueChange', true);
  await waitFor(() => expect(system.scheduled.size).toBeGreaterThan(0));

  moveTo('background');
  const request = system.deliverNext();
  const [action] = system.categories.get(request.content.categoryIdentifier);
  await system.listener({ actionIdentifier: action.identifier, notification: { request } });
  moveTo('active');

  await see('Your answer is in');
  openLink(linkTo.results());
  await see('Duel 1 of 1');
  await see('1 duel counted');
});

test('an anonymous player joins their older account, and then deletes it', async () => {
  const login = randomUUID();
  await continueWithGitHub(login);
  await pickGames(2);
  await tap('You', 'tab');
  await tap('Switch account');
  await startWithGames(3);

  await tap('You', 'tab');
  await tap('Sign out');
  await see('Link an account to keep your ranking');
  await tap('Link an account');
  await continueWithGitHub(login);
  await tap('Bring my games along');
  await see('3 games not measured');

  await tap('You', 'tab');
  await tap('Delete my data');
  await tap('Delete everything');
  await see('Continue anonymously');
});

test('a link that comes before sign-in opens after it', async () => {
  await see('Continue anonymously');
  openLink(linkTo.game(999_999_999));
  await continueWithGitHub(randomUUID());
  await seeHeading('We can’t find that game');
});
