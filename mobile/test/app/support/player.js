import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { front, openLink } from './phone.jsx';

export const see = (text) => screen.findAllByText(text);

export const seeHeading = (name) => screen.findAllByRole('heading', { name });

export async function tap(name, role = 'button') {
  const [control] = await waitFor(() =>
    front().getAllByRole(role, { name, disabled: false, busy: false }),
  );
  fireEvent.press(control);
}

export async function hold(name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts an anonymous account with the first games of the grid, and gives their names. */
export async function startWithGames(count) {
  await tap('Continue anonymously');
  return pickGames(count);
}

export async function pickGames(count) {
  const names = [];
  while (names.length < count) {
    const [tile] = await screen.findAllByRole('checkbox', { checked: false });
    names.push(tile.props.accessibilityLabel);
    fireEvent.press(tile);
  }
  await tap(`Continue with ${count} games`);
  await screen.findAllByTestId('ranking-row');
  return names;
}

/** Picks the left cover of the next duel. */
export async function answerDuel() {
  await tap(/, (No\. \d+|New) · \d{4}$/);
}

/** Answers matches until the series closes. */
export async function finishSeries() {
  for (let match = 1; ; match += 1) {
    await see(new RegExp(`^Match ${match} of 5$| complete$`));
    if (screen.queryByText(/ complete$/)) return;
    await answerDuel();
  }
}

const browser = create({ maxRedirects: 0, validateStatus: (status) => status < 400 });
const nextStop = async (request) => (await request).headers.location;

/** Goes to GitHub's stand-in and back, as the system's browser would. */
export async function continueWithGitHub(login) {
  openAuthSessionAsync.mockImplementationOnce(async (startUrl) => {
    const loginPage = await nextStop(browser.get(startUrl));
    const callback = await nextStop(browser.post(loginPage, `login=${login}`));
    const url = await nextStop(browser.get(callback));
    // Android hands the browser's answer to the app as it does any other link.
    if (Platform.OS === 'android') openLink(url);
    return { type: 'success', url };
  });
  await tap('Continue with GitHub');
}
