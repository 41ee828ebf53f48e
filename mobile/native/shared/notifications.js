import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { gameIdsOf, isAnswer, isDuel } from '../../src/services/glance/answers.js';
import { linkTo } from '../../src/services/glance/links.js';
import { timetableOf } from '../../src/services/glance/weekly.js';
import { createSerialQueue } from '../../src/services/serialQueue.js';

/** Button titles belong to a category, so each duel has its own. Its id may not hold `-`. */
const categoryOf = (duelId) => `duel_${duelId.replaceAll('-', '')}`;

/** Android lets an app ask twice, so a refusal only counts once the system stops asking. */
function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function cancelScheduled({ except = [] } = {}) {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (except.includes(identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

/** A presented notification keeps its category, and so its buttons. */
async function deleteUnusedCategories() {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const presented = await Notifications.getPresentedNotificationsAsync();
  const requests = [...scheduled, ...presented.map(({ request }) => request)];
  const usedCategoryIds = requests.map(({ content }) => content.categoryIdentifier);
  for (const { identifier } of await Notifications.getNotificationCategoriesAsync()) {
    if (usedCategoryIds.includes(identifier)) continue;
    await Notifications.deleteNotificationCategoryAsync(identifier);
  }
}

/**
 * The identifier is the date, so a request replaces that Monday's in place. Renewal also runs as
 * the player leaves, and an app killed midway still has one notification for each week.
 * @returns {Promise<string>} The identifier.
 */
async function scheduleNotice({ duel, title, body, actions, due }, platform) {
  const categoryIdentifier = categoryOf(duel.id);
  await Notifications.setNotificationCategoryAsync(
    categoryIdentifier,
    actions.map((action) => ({
      identifier: action.choice,
      buttonTitle: action.title,
      options: { opensAppToForeground: false },
    })),
  );
  return Notifications.scheduleNotificationAsync({
    identifier: `weekly_${due.year}_${due.month}_${due.day}`,
    content: { title, body, categoryIdentifier, data: { duel, due } },
    trigger: platform.triggerAt(due),
  });
}

/** @returns {import('../../src/services/glance/interfaces.js').NotificationService} */
export function createNotifications({ platform, inbox, links }) {
  const listeners = new Set();
  const enqueue = createSerialQueue();

  // One press can arrive by several routes. The inbox keeps only the first.
  async function respond({ actionIdentifier, notification: { request } }) {
    const duel = request.content.data?.duel;
    if (!isDuel(duel)) return;
    const answer = { ...duel, choice: actionIdentifier, at: Date.now() };
    if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
      links.open(linkTo.duel(duel));
    } else if (isAnswer(answer)) {
      inbox.add(answer);
      listeners.forEach((listener) => listener(gameIdsOf(answer)));
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }

  function respondToLatest(response) {
    Notifications.clearLastNotificationResponse();
    return response && respond(response);
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(respondToLatest);
  respondToLatest(Notifications.getLastNotificationResponse());
  platform.listenWhileShut(respond);

  async function replaceSchedule(plan) {
    await platform.nameChannel(plan.name);
    const identifiers = [];
    for (const notice of timetableOf(plan, new Date())) {
      identifiers.push(await scheduleNotice(notice, platform));
    }
    await cancelScheduled({ except: identifiers });
  }

  async function cancelAll() {
    await cancelScheduled();
    await Notifications.dismissAllNotificationsAsync();
  }

  return {
    scheduleWeekly: (plan) => enqueue(() => replaceSchedule(plan).finally(deleteUnusedCategories)),

    cancel: () => enqueue(() => cancelAll().finally(deleteUnusedCategories)),

    permissionStatus: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async requestPermission(name) {
      await platform.nameChannel(name);
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    onAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
