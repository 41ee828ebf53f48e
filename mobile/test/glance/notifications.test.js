import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { platform as android } from '../../native/platform.android.js';
import { platform as ios } from '../../native/platform.ios.js';
import { createNotifications } from '../../native/shared/notifications.js';
import { createInbox } from '../../src/services/glance/inbox.js';
import { createLinks, linkTo } from '../../src/services/glance/links.js';
import { mondayHour19 } from '../../src/services/glance/weekly.js';
import { look, memoryStorage, offersOf, UID } from './support.js';

jest.mock('../../native/ios/widget.js', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('./fakeDisk.js'));
jest.mock('expo-notifications', () => jest.requireActual('./fakeNotifications.js'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync() {}, BackgroundTaskResult: {} }));

const { system } = jest.requireActual('./fakeNotifications.js');
const scheduled = () => [...system.scheduled.values()];
const task = (name) => defineTask.mock.calls.findLast(([defined]) => defined.endsWith(name))[1];
const responseOf = (actionIdentifier, request) => ({ actionIdentifier, notification: { request } });

function start(platform) {
  const inbox = createInbox(memoryStorage());
  const links = createLinks();
  const service = createNotifications({ platform, inbox, links });
  const offers = offersOf(3, 'notification');
  const schedule = () => service.scheduleWeekly(mondayHour19(offers, look.t));
  return { service, inbox, links, offers, schedule };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 17, 12) });
});

test('iOS gets Mondays at 19:00 by the calendar, in no zone', async () => {
  await start(ios).schedule();
  expect(scheduled().map(({ trigger }) => trigger)).toEqual(
    [
      [3, 22],
      [3, 29],
      [4, 5],
    ].map(([month, day]) => ({ type: 'calendar', year: 2027, month, day, hour: 19, minute: 0 })),
  );
});

test('Android gets the same Mondays as instants, and sets them again in a new zone', async () => {
  await start(android).schedule();
  const before = scheduled();
  expect(before.map(({ trigger }) => new Date(trigger.value))).toEqual(
    [22, 29, 36].map((day) => new Date(2027, 2, day, 19)),
  );
  expect(system.channels.get(before[0].trigger.channelId).name).toBe('Weekly duel');

  // As if they had been set six hours to the east.
  for (const request of before) {
    const trigger = { ...request.trigger, value: request.trigger.value - 6 * 3_600_000 };
    system.scheduled.set(request.identifier, { ...request, trigger });
  }
  await task('zone')();
  expect(scheduled()).toEqual(before);
});

test('each week’s actions are named for its games, carry their ids and leave the app shut', async () => {
  await start(ios).schedule();
  const { categoryIdentifier } = scheduled()[1].content;
  const options = { opensAppToForeground: false };
  expect(categoryIdentifier).not.toMatch(/[:-]/);
  expect(system.categories.get(categoryIdentifier)).toEqual([
    { identifier: 'win_3', buttonTitle: 'Game 3', options },
    { identifier: 'win_4', buttonTitle: 'Game 4', options },
    { identifier: 'unplayed_4', buttonTitle: 'Haven’t played Game 4', options },
  ]);
});

test('Android’s task takes an answer with the app killed, and the listener adds no second', async () => {
  const { service, inbox, offers, schedule } = start(android);
  await schedule();
  const onAction = jest.fn();
  service.onAction(onAction);
  const request = system.deliverNext();
  const raw = {
    identifier: request.identifier,
    content: { dataString: JSON.stringify(request.content.data) },
  };
  const answer = { ...offers[0].duel, choice: 'win_2', at: Date.now() };

  await task('answer')({ data: responseOf('win_2', raw) });
  expect(inbox.read(UID)).toEqual([answer]);
  expect(onAction).toHaveBeenCalledWith([2, 1]);
  expect(system.onShow.size).toBe(0);

  jest.advanceTimersByTime(50);
  await system.listener(responseOf('win_2', request));
  expect(inbox.read(UID)).toEqual([answer]);
});

test('a tap that starts the app opens that duel, once', async () => {
  const { offers, schedule } = start(ios);
  await schedule();
  system.lastResponse = responseOf(Notifications.DEFAULT_ACTION_IDENTIFIER, system.deliverNext());

  const { links, inbox } = start(ios);
  expect(links.readPendingUrl()).toBe(linkTo.duel(offers[0].duel));
  expect(inbox.read(UID)).toEqual([]);
  expect(start(ios).links.readPendingUrl()).toBeNull();
});

test('renewing replaces the weeks ahead, while a notice on show keeps its buttons', async () => {
  await start(ios).schedule();
  const { content } = system.deliverNext();
  await start(ios).schedule();
  expect(system.scheduled.size).toBe(3);
  expect(system.categories.size).toBe(4);
  expect(system.categories.has(content.categoryIdentifier)).toBe(true);
});

test('a renewal that stops midway leaves one notification for each week', async () => {
  await start(ios).schedule();
  const { service, offers } = start(ios);
  const plan = mondayHour19(offers, look.t);
  // Makes the second notice throw, after the first has been scheduled.
  plan.notices[1].actions = null;
  await expect(service.scheduleWeekly(plan)).rejects.toThrow();
  expect(scheduled().map(({ trigger }) => trigger.day)).toEqual([22, 29, 5]);
});

test('a request that the system refuses leaves no category behind', async () => {
  jest.spyOn(system.scheduled, 'set').mockImplementation(() => {
    throw new Error('Not authorized');
  });
  await expect(start(ios).schedule()).rejects.toThrow('Not authorized');
  expect(system.categories.size).toBe(0);
});

test('cancelling leaves nothing, even in the middle of scheduling', async () => {
  const { service, schedule } = start(android);
  await schedule();
  system.deliverNext();
  await Promise.all([schedule(), service.cancel()]);
  expect([system.scheduled.size, system.categories.size, system.onShow.size]).toEqual([0, 0, 0]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %o reads as %s', async (permission, status) => {
  system.permission = permission;
  expect(await start(ios).service.permissionStatus()).toBe(status);
});

test('Android has its channel by the time it asks for permission', async () => {
  expect(await start(android).service.requestPermission('Weekly duel')).toBe('granted');
  expect(system.channelsWhenAsked).toBe(1);
});
