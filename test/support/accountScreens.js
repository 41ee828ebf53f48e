import { expect } from '@playwright/test';
import { openTab } from './browser.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Answers the dialog on screen. */
export const answer = (page, name) => button(page.getByRole('dialog'), name).click();

export async function chooseOnYou(page, name) {
  await openTab(page, 'You');
  await page.getByRole('button', { name }).click();
}

/** Taps a provider's button, and gives the stand-in's page. */
export async function openProvider(page, provider) {
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: provider }).click();
  return opened;
}

export async function continueWith(page, provider, login, fault) {
  const popup = await openProvider(page, provider);
  if (fault) {
    await popup.getByText('Make this sign-in go wrong').click();
    await popup.getByLabel('Fault').selectOption(fault);
  }
  await popup.getByLabel('Or any other name').fill(login);
  await Promise.all([popup.waitForEvent('close'), button(popup, 'Continue').click()]);
}

export function expectSignInScreen(page) {
  return expect(page.getByText('Two games. One winner.')).toBeVisible();
}

export function expectRanking(page, names) {
  return expect(page.getByTestId('ranking-row').getByTestId('game-name')).toHaveText(names);
}

export function expectToast(page, text) {
  return expect(page.getByTestId('toast')).toContainText(text);
}

/** Everything that the app has stored on this "phone", as one text. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
