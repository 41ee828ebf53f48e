import { expect, expectAccessible } from '../support/browser.js';
import { eventOf } from '../support/events.js';
import { test } from '../support/search.js';

/** Replaces the browser's recogniser, under expo-speech-recognition, with one the test speaks for. */
function installRecogniser() {
  window.webkitSpeechRecognition = class extends EventTarget {
    start() {
      window.recogniser = this;
    }
    abort() {
      this.fail('aborted');
    }
    hear(transcript, isFinal) {
      const result = Object.assign([{ transcript, confidence: 1 }], { isFinal });
      this.emit('result', { resultIndex: 0, results: [result] });
      if (isFinal) this.end();
    }
    fail(error) {
      this.emit('error', { error });
      this.end();
    }
    end() {
      window.recogniser = null;
      this.emit('end');
    }
    emit(type, fields) {
      this.dispatchEvent(Object.assign(new Event(type), fields));
    }
  };
}

test.beforeEach(({ context }) => context.addInitScript(installRecogniser));

async function startListening(page) {
  await page.getByRole('button', { name: /Search by voice|Buscar por voz/ }).click();
  await page.waitForFunction(() => window.recogniser);
}

test('voice search listens in the app’s language and searches for what it hears', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  await openSearch([eventOf('settings', { changes: { locale: 'es-ES' } })]);
  await startListening(page);
  await expect(page.getByText('Di el nombre de un juego')).toBeVisible();
  expect(await page.evaluate(() => window.recogniser.lang)).toBe('es-ES');
  await expectAccessible(page);

  await page.evaluate(() => window.recogniser.hear('Mario', false));
  await expect(field).toHaveValue('Mario');
  await page.evaluate(() => window.recogniser.hear('Mario Sunshine', true));
  await expect(results.first()).toContainText('Super Mario Sunshine');
  await expect(page.getByRole('button', { name: 'Buscar por voz' })).toBeVisible();
});

test('stopping, typing and leaving each free the microphone', async ({
  page,
  openSearch,
  field,
}) => {
  await openSearch();
  const endings = [
    () => page.getByRole('button', { name: 'Stop listening' }).click(),
    () => field.press('a'),
    () => page.getByRole('button', { name: 'Close search' }).click(),
  ];
  for (const end of endings) {
    await startListening(page);
    await end();
    await expect.poll(() => page.evaluate(() => window.recogniser)).toBeNull();
  }
});

test('voice search says when it is denied, hears nothing or is unavailable', async ({
  page,
  openSearch,
  field,
}) => {
  await openSearch();
  const messages = { 'not-allowed': 'allow the microphone', 'no-speech': 'Didn’t catch that' };
  for (const [error, message] of Object.entries(messages)) {
    await startListening(page);
    await page.evaluate((code) => window.recogniser.fail(code), error);
    await expect(page.getByText(message)).toBeVisible();
  }

  await page.evaluate(
    () => (window.webkitSpeechRecognition = window.SpeechRecognition = undefined),
  );
  await page.getByRole('button', { name: 'Search by voice' }).click();
  await expect(page.getByText('isn’t available on this device')).toBeVisible();
  await field.fill('mario');
  await expect(page.getByText('isn’t available on this device')).toBeHidden();
});
