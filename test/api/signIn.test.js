import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { COMMON_FAULTS, GITHUB_ERRORS, ID_TOKEN_FAULTS } from '@laurel/dev/sign-in/faults.js';
import { createProviders } from '@laurel/server/src/services/sign-in/providers/index.js';
import { newPlayer, playerOf } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';
import {
  attemptAt,
  handOff,
  newLogin,
  nextStop,
  PROVIDERS,
  signedInPlayer,
  visit,
} from '../support/signIn.js';

const stack = serveDuringTests();
const redeem = (proof) => playerOf(stack.url).post('/auth/session', proof);
const freshTicket = () => handOff(stack, 'github', { login: newLogin() });

async function assertRefused(proof) {
  const { status, body } = await redeem(proof);
  assert.deepEqual([status, body.code], [400, 'invalid_ticket']);
}

const earlier = (column, interval) => ({
  [column]: stack.db.raw('?? - cast(? as interval)', [column, interval]),
});
const letTimePass = (interval) => stack.db('sign_in_steps').update(earlier('expires_at', interval));

for (const provider of PROVIDERS) {
  describe(`signing in with ${provider}`, () => {
    test('returns to the app with its state and a ticket for a working session', async () => {
      const { returnUrl, answer, state, proof } = await handOff(stack, provider, { login: 'Ada' });
      assert.match(returnUrl.href, /^laurel:\/\/signed-in\?/);
      assert.equal(answer.state, state);

      const { body: session } = await redeem(proof);
      const { body: me } = await playerOf(stack.url, session).get('/me');
      assert.deepEqual([me.uid, me.provider], [session.uid, provider]);
    });

    test('gives one account to one person, even from two phones at once', async () => {
      const login = newLogin();
      const [first, second, other] = await Promise.all(
        [login, login, newLogin()].map((name) => signedInPlayer(stack, provider, name)),
      );
      assert.equal(second.uid, first.uid);
      assert.notEqual(second.sessionToken, first.sessionToken);
      assert.notEqual(other.uid, first.uid);
    });

    test('reports a cancellation as access_denied', async () => {
      const { answer, state } = await handOff(stack, provider, { cancel: 'yes' });
      assert.deepEqual(answer, { state, error: 'access_denied' });
    });

    test('stops at a state that it never issued', async () => {
      const providerPage = await nextStop(attemptAt(stack, provider).startUrl);
      const page = await visit(
        await nextStop(providerPage, { login: 'Ada', fault: 'wrong_state' }),
      );
      assert.equal(page.status, 400);
      assert.match(await page.text(), /This sign-in has expired/);
    });

    const { wrong_state, ...common } = COMMON_FAULTS;
    const faults = { ...common, ...(provider === 'github' ? GITHUB_ERRORS : ID_TOKEN_FAULTS) };
    for (const [fault, description] of Object.entries(faults)) {
      test(`issues no ticket for: ${description}`, async () => {
        const { answer, state } = await handOff(stack, provider, { login: 'Ada', fault });
        assert.deepEqual(answer, { state, error: 'server_error' });
      });
    }
  });
}

describe('an attempt', () => {
  const callbackUrl = async () =>
    nextStop(await nextStop(attemptAt(stack, 'google').startUrl), { login: 'Ada' });

  test('returns only to an address on the list, letter for letter', async () => {
    const near = ['laurel://signed-in/', 'laurel://signed-in?a=b', 'laurel://signed', 'other://x'];
    for (const redirect_uri of [...near, 'LAUREL://signed-in', '/delete-account/github/confirm']) {
      const response = await visit(attemptAt(stack, 'github', { redirect_uri }).startUrl);
      assert.equal((await response.json()).code, 'unknown_return_address', redirect_uri);
    }
  });

  test('needs an S256 challenge', async () => {
    for (const change of [{ code_challenge: '' }, { code_challenge_method: 'plain' }]) {
      assert.equal((await visit(attemptAt(stack, 'github', change).startUrl)).status, 400);
    }
  });

  test('is answered once', async () => {
    assert.equal((await visit((await freshTicket()).callbackUrl)).status, 400);
  });

  test("is not answered at another provider's callback", async () => {
    const { href } = await callbackUrl();
    assert.equal((await visit(href.replace('/google/', '/apple/'))).status, 400);
  });

  test('expires after ten minutes', async () => {
    const url = await callbackUrl();
    await letTimePass('10 minutes');
    assert.equal((await visit(url)).status, 400);
  });
});

describe('a ticket', () => {
  test('works once, however many requests race for it', async () => {
    const { proof } = await freshTicket();
    const replies = await Promise.all([redeem(proof), redeem(proof), redeem(proof)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  });

  test('expires after a minute', async () => {
    const { proof } = await freshTicket();
    await letTimePass('60 seconds');
    await assertRefused(proof);
  });

  test("needs the app's verifier, and allows no second guess", async () => {
    const { proof, answer } = await freshTicket();
    await assertRefused({ ...proof, token: `${answer.code}.guess` });
    await assertRefused(proof);
  });

  test('belongs to one provider', async () => {
    await assertRefused({ ...(await freshTicket()).proof, provider: 'google' });
  });

  test("cannot be made up, or made from an attempt's state", async () => {
    const { startUrl, verifier } = attemptAt(stack, 'github');
    const state = (await nextStop(startUrl)).searchParams.get('state');
    for (const token of [`${state}.${verifier}`, 'Ada', '.']) {
      await assertRefused({ provider: 'github', token });
    }
  });
});

describe('an account', () => {
  test('is not shared by two providers that use the same user id', async () => {
    const players = await Promise.all(
      PROVIDERS.map((name) => signedInPlayer(stack, name, 'Bruno')),
    );
    assert.equal(new Set(players.map(({ uid }) => uid)).size, PROVIDERS.length);
  });

  test("takes the sign-in screen's language when new, and keeps its own afterwards", async () => {
    const { login } = await signedInPlayer(stack, 'google', newLogin(), { locale: 'es-ES' });
    const again = await signedInPlayer(stack, 'google', login, { locale: 'en' });
    const { body } = await playerOf(stack.url).post('/auth/anonymous', { locale: 'es-ES' });
    for (const player of [again, playerOf(stack.url, body)]) {
      assert.equal((await player.get('/me')).body.locale, 'es-ES');
    }
  });
});

describe('a session', () => {
  const sessionOf = ({ uid }) => stack.db('sessions').where({ uid });
  async function statusAfter(player, interval) {
    await sessionOf(player).update(earlier('last_used_at', interval));
    return (await player.get('/me')).status;
  }

  test('lasts while it is used, and lapses after 180 idle days', async () => {
    const player = await signedInPlayer(stack);
    assert.equal(await statusAfter(player, '179 days'), 200);
    assert.equal(await statusAfter(player, '179 days'), 200);
    assert.equal(await statusAfter(player, '181 days'), 401);
  });

  test('never lapses if it is anonymous', async () => {
    assert.equal(await statusAfter(await newPlayer(stack), '20 years'), 200);
  });

  test('is not written to by each request', async () => {
    const player = await signedInPlayer(stack);
    const before = await sessionOf(player).first('xmin');
    await player.get('/me');
    assert.deepEqual(await sessionOf(player).first('xmin'), before);
  });

  test("is revoked by signing out, while the account's other phone stays in", async () => {
    const phone = await signedInPlayer(stack);
    const tablet = await signedInPlayer(stack, 'github', phone.login);
    assert.equal((await phone.delete('/auth/session')).status, 204);
    assert.equal((await phone.get('/me')).status, 401);
    assert.equal((await tablet.get('/me')).status, 200);
  });

  test('takes its anonymous account with it', async () => {
    const player = await newPlayer(stack);
    await player.delete('/auth/session');
    assert.deepEqual(await stack.db('accounts').where({ uid: player.uid }), []);
  });
});

describe('the providers on offer', () => {
  function offered(credentials) {
    const settings = { PUBLIC_URL: stack.url, ...credentials };
    return [...createProviders({ settings, endpoints: stack.signIn.endpoints }).keys()];
  }

  test('are those with settings', async () => {
    assert.deepEqual((await playerOf(stack.url).get('/auth/options')).body.providers, PROVIDERS);
    assert.deepEqual(offered({}), []);
    assert.deepEqual(offered({ GOOGLE_CLIENT_ID: 'a', GOOGLE_CLIENT_SECRET: 'b' }), ['google']);
  });

  test('cannot be half set up', () => {
    assert.throws(() => offered({ GITHUB_CLIENT_ID: 'a' }), /set GITHUB_CLIENT_SECRET/);
    assert.throws(() => offered({ ...stack.signIn.settings, APPLE_PRIVATE_KEY: 'x' }), /\.p8 file/);
  });
});
