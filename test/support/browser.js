import { AxeBuilder } from '@axe-core/playwright';
import { startStack } from '@laurel/dev/stack.js';
import { test as base, expect } from '@playwright/test';
import { newPlayer } from './player.js';
import { serveWebBuild } from './webBuild.js';

export { expect };

// Chromium's own line about a failed request, which tests cause on purpose.
const NETWORK_NOTICE = /^Failed to load resource/;

/** Starts a browser signed in as `player`, once: a later sign-out or reload is left alone. */
export function signInAs(context, player) {
  return context.addInitScript((session) => {
    if (location.hostname !== 'localhost' || localStorage.getItem('test.signedIn')) return;
    localStorage.setItem('test.signedIn', 'once');
    localStorage.setItem('laurel.session', JSON.stringify(session));
  }, player.session);
}

export const test = base.extend({
  /** `startStack`'s options, or `{make}` with a function that gives them. */
  stackOptions: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ stackOptions }, use) => {
      const web = process.env.WEB_URL ? { url: process.env.WEB_URL } : await serveWebBuild();
      const stack = await startStack({
        webUrl: web.url,
        ...(stackOptions.make?.() ?? stackOptions),
      });
      await stack.services.catalogue.whenSynced();
      await use({ ...stack, webUrl: web.url });
      await Promise.all([stack.close(), web.close?.()]);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ stack }, use) => use(stack.webUrl),

  /** Errors and warnings from the test's pages. Any that are left at its end fail it. */
  consoleProblems: async ({ stack: _stack }, use) => {
    const problems = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  connect: ({ stack, consoleProblems }, use) =>
    use(async (context) => {
      await context.addInitScript((url) => (globalThis.LAUREL_API_URL = url), stack.url);
      context.on('weberror', (thrown) => consoleProblems.push(thrown.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_NOTICE.test(message.text())) consoleProblems.push(message.text());
      });
      return context;
    }),

  context: async ({ context, connect }, use) => use(await connect(context)),

  /** A page with storage of its own. */
  otherPhone: async ({ browser, connect }, use) => {
    const context = await connect(await browser.newContext());
    await use(await context.newPage());
    await context.close();
  },

  /** Opens the app as a new anonymous player whose account has had these events. */
  openApp: ({ page, context, stack }, use) =>
    use(async (events = [], path = '/') => {
      const player = await newPlayer(stack);
      await player.record(events);
      await signInAs(context, player);
      await page.goto(path);
      return player;
    }),

  /** Makes the API unreachable while the app itself can still be reloaded. Returns the undoing. */
  cutServer: ({ context, stack }, use) =>
    use(async () => {
      const refuse = (route) => route.abort('internetdisconnected');
      await context.route(`${stack.url}/**`, refuse);
      return () => context.unroute(`${stack.url}/**`, refuse);
    }),
});

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}
