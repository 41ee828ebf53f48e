import { createInbox } from '../../src/services/glance/inbox.js';
import { createLifecycle } from '../../src/store/session/lifecycle.js';
import { memoryStorage, offersOf, UID } from '../glance/support.js';
import { createMemoryStorage } from './support.js';

jest.mock('../../src/services/toast.js', () => ({ showToast() {}, hideToast() {} }));
jest.mock('../../src/services/signIn.js', () => ({
  createSignInApi: () => ({ async revoke() {} }),
}));

const SESSION_KEY = 'laurel.session';
const FIRST_SESSION = { uid: UID, sessionToken: 'first' };
const SECOND_SESSION = { uid: 'second', sessionToken: 'second' };

/** A lifecycle that is not open yet, on a phone that holds `FIRST_SESSION`. */
function createPhone() {
  const keychain = new Map([[SESSION_KEY, JSON.stringify(FIRST_SESSION)]]);
  const services = {
    storage: createMemoryStorage(),
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.delete(key),
    },
    inbox: createInbox(memoryStorage()),
    widget: { show: jest.fn() },
    notifications: { cancel: jest.fn() },
    shortcuts: { update: jest.fn() },
  };
  const setState = jest.fn();
  const lifecycle = createLifecycle(services, setState);
  return { ...services, keychain, lifecycle, getState: () => setState.mock.lastCall[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a switch cancels the notifications before it stores the next session', async () => {
  const { lifecycle, getState, keychain, notifications } = createPhone();
  await lifecycle.open();
  notifications.cancel.mockImplementation(() => JSON.parse(keychain.get(SESSION_KEY)));
  await getState().end({ next: SECOND_SESSION });
  expect(notifications.cancel).toHaveLastReturnedWith(FIRST_SESSION);
});

test('signing out discards the answers that clearing the widget copies to the inbox', async () => {
  const { lifecycle, getState, widget, inbox } = createPhone();
  await lifecycle.open();
  const answer = { ...offersOf(1)[0].duel, choice: 'win_1', at: 1 };
  widget.show.mockImplementationOnce(async () => inbox.add(answer));
  await getState().end();
  expect(widget.show).toHaveBeenCalledWith(expect.objectContaining({ pairs: [] }));
  expect(inbox.read(UID)).toEqual([]);
});

test('a late sign-out from the previous account leaves the next one signed in', async () => {
  const { lifecycle, getState } = createPhone();
  await lifecycle.open();
  const { end } = getState();
  await end({ next: SECOND_SESSION });
  end();
  await lifecycle.open();
  expect(getState().session).toEqual(SECOND_SESSION);
});

test('a step queued behind a sign-out does not block the next sign-in', async () => {
  const { lifecycle, getState } = createPhone();
  await lifecycle.open();
  const { end, deleteData } = getState();
  end();
  deleteData();
  await lifecycle.begin(SECOND_SESSION);
  expect(getState().session).toEqual(SECOND_SESSION);
});

test('opening twice builds one store', async () => {
  const { lifecycle, getState } = createPhone();
  await lifecycle.open();
  const { store } = getState();
  await lifecycle.open();
  expect(getState().store).toBe(store);
});

test('restoring after a transient keychain failure keeps the session', async () => {
  const { lifecycle, getState, secrets } = createPhone();
  const failingGet = jest.spyOn(secrets, 'get').mockRejectedValue(new Error('Keychain locked'));
  await lifecycle.open();
  expect(getState().status).toBe('unreadable');

  failingGet.mockRestore();
  await lifecycle.restore();
  expect(getState().session).toEqual(FIRST_SESSION);
});

test('restoring with a corrupt session returns to Sign-in', async () => {
  const { lifecycle, getState, keychain } = createPhone();
  keychain.set(SESSION_KEY, '{"uid');
  await lifecycle.open();
  await lifecycle.restore();
  expect(getState().status).toBe('signedOut');
});
