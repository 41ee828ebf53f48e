import { connectSession } from '../../src/store/session/tools.js';

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

function connect() {
  const { tools, cut } = connectSession({ uid: 'x', sessionToken: 'token' }, { apiUrl: '' });
  const calls = [];
  tools.api.defaults.adapter = () =>
    new Promise((resolve, reject) => calls.push({ resolve, reject }));
  const settled = jest.fn();
  return { calls, cut, settled, call: () => tools.api.get('/me').then(settled, settled) };
}

test('once a session is cut, neither a late reply nor a late failure reaches its caller', async () => {
  const { call, calls, cut, settled } = connect();
  [1, 2, 3].forEach(call);
  await nextTick();
  calls[0].resolve({ status: 200, data: {} });
  await nextTick();
  expect(settled).toHaveBeenCalledTimes(1);

  cut();
  calls[1].resolve({ status: 200, data: {} });
  calls[2].reject(new Error('Network Error'));
  await nextTick();
  expect(settled).toHaveBeenCalledTimes(1);
});

test('once a session is cut, it sends nothing more', async () => {
  const { call, calls, cut } = connect();
  cut();
  call();
  await nextTick();
  expect(calls).toEqual([]);
});
