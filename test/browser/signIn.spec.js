import {
  answer,
  button,
  chooseOnYou,
  continueWith,
  expectRanking,
  expectSignInScreen,
  expectToast,
  openProvider,
  storedText,
} from '../support/accountScreens.js';
import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { newLogin, signedInPlayer } from '../support/signIn.js';

const mine = firstIds(3);
const theirs = firstIds(7).slice(3);

for (const provider of ['GitHub', 'Google', 'Apple']) {
  test(`${provider} opens a returning player's ranking`, async ({ page, stack }) => {
    const player = await signedInPlayer(stack, provider.toLowerCase());
    await player.record(rankedInOrder(mine));
    await page.goto('/');
    await continueWith(page, provider, player.login);
    await expectRanking(page, mine.map(nameOf));
  });
}

test('cancelling is quiet, an error shows a toast, and the next try works', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('cover')).toHaveCount(3);
  await expectAccessible(page);

  for (const cancel of [(popup) => button(popup, 'Cancel').click(), (popup) => popup.close()]) {
    await cancel(await openProvider(page, 'Apple'));
    await expect(button(page, 'Continue anonymously')).toBeEnabled();
    expect(await page.getByTestId('toast').count()).toBe(0);
  }

  await continueWith(page, 'Google', newLogin(), 'wrong_signature');
  await expectToast(page, 'Couldn’t sign you in');
  await expectSignInScreen(page);

  await continueWith(page, 'Google', newLogin());
  await expect(page.getByRole('heading', { name: 'What have you played?' })).toBeVisible();
});

test('without a connection, each way in says so and stays', async ({ page, cutServer }) => {
  await cutServer();
  await page.goto('/');
  for (const name of ['Continue with GitHub', 'Continue anonymously']) {
    await expect(page.getByTestId('toast')).toBeHidden();
    await button(page, name).click();
    await expectToast(page, 'Can’t reach Laurel');
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('only the providers that the server offers are shown', async ({ page }) => {
  const json = { providers: ['apple'], showcase: [] };
  await page.route('**/auth/options', (route) => route.fulfill({ json }));
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText([
    'Continue with Apple',
    'Continue anonymously',
  ]);
});

test('the language chosen on Sign-in is remembered, and a new account takes it', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(button(page, 'Continuar con GitHub')).toBeVisible();
  await page.reload();
  await button(page, 'Continuar de forma anónima').click();
  await expect(page.getByRole('heading', { name: /has jugado/ })).toBeVisible();
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-MX' });

  test('the first language is Spanish', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, 'Continuar con Apple')).toBeVisible();
  });
});

test('an anonymous sign-out leads with linking, which keeps everything', async ({
  page,
  openApp,
  otherPhone,
}) => {
  const login = newLogin();
  await openApp(rankedInOrder(mine));
  await chooseOnYou(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(/^Link an account to keep your ranking/);
  await answer(page, 'Link an account');
  await continueWith(page, 'GitHub', login);
  await expect(page.getByText(`${login}, signed in with GitHub`)).toBeVisible();

  await otherPhone.goto('/');
  await continueWith(otherPhone, 'GitHub', login);
  await expectRanking(otherPhone, mine.map(nameOf));
});

test('linking an identity that has an account offers to stay, or to bring the games', async ({
  page,
  openApp,
  stack,
}) => {
  const owner = await signedInPlayer(stack, 'google');
  await owner.record(rankedInOrder(theirs));
  const guest = await openApp(rankedInOrder(mine));
  async function linkAndAnswer(choice) {
    await chooseOnYou(page, 'Link an account');
    await continueWith(page, 'Google', owner.login);
    await expect(page.getByRole('dialog')).toContainText('It has 4 games and 5 duels');
    await answer(page, choice);
  }

  await linkAndAnswer('Stay as I am');
  await expect(page.getByText('Playing anonymously')).toBeVisible();
  expect((await owner.collection()).entries).toHaveLength(4);

  await linkAndAnswer('Bring my games along');
  await expectToast(page, 'came along');
  await openTab(page, 'You');
  await expect(page.getByTestId('game-count')).toHaveText('7Games');
  await expect(page.getByTestId('duel-count')).toHaveText('8Duels');
  await expect.poll(async () => (await guest.get('/me')).status).toBe(401);
  expect(await storedText(page)).not.toContain(guest.uid);
});
