import storage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { linkTo } from '../../../src/services/glance/links.js';
import { closeApp, openApp, pressBack } from '../support/phone.jsx';
import { hold, see, seeHeading, startWithGames, tap, type } from '../support/player.js';

const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('Back closes a dialog, then its sheet, and abandons a placement', async () => {
  const [first] = await startWithGames(2);
  await hold(/^No\. 1, /);
  await tap('Remove from collection');
  await see(`Remove ${first}?`);
  pressBack();
  await see('See details');
  pressBack();
  await seeNo('See details');

  await tap('Search');
  await tap('Add');
  await see('Match 1 of 5');
  pressBack();
  await seeNo('Match 1 of 5');
  pressBack();
  expect(await screen.findAllByTestId('ranking-row')).toHaveLength(2);
});

test('Back goes one step back in an import', async () => {
  await startWithGames(2);
  await tap('You', 'tab');
  await tap('Import games');
  await tap('Paste a list');
  await type('Your titles, one on each line', 'Firewatch');
  await tap('Find these games');
  await seeHeading('Review');
  pressBack();
  await screen.findByDisplayValue('Firewatch');
  pressBack();
  await seeHeading('Bring your library');
});

test('a new activity in a living process follows its link, with the same store', async () => {
  await startWithGames(2);
  closeApp();
  storage.getItem.mockClear();

  getLinkingURL.mockReturnValueOnce(linkTo.results());
  openApp();
  await seeHeading('No new results');
  // A second store would have read the saved copy, and gone on to save over the first.
  expect(storage.getItem).not.toHaveBeenCalled();
});
