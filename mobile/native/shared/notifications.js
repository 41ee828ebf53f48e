import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { gameIdsOf, isAnswer, isDuel } from '../../src/services/glance/answers.js';
import { linkTo } from '../../src/services/glance/links.js';
import { createTurns } from '../../src/services/glance/turns.js';
import { timetableOf } from '../../src/services/glance/weekly.js';

/** Button titles belong to a category, so each duel has its own. Its id may not hold `-`. */
const categoryOf = (duelId) => `duel_${duelId.replaceAll('-', '')}`;

/** Android lets an app ask twice, so a refusal only counts once the system stops asking. */
function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Forgets what was scheduled. A notice already on show keeps its buttons. */
async function unschedule() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const onShow = await Notifications.getPresentedNotificationsAsync();
  const kept = onShow.map(({ request }) => categoryOf(request.identifier));
  for (const { identifier } of await Notifications.getNotificationCategoriesAsync()) {
    if (!kept.includes(identifier)) await Notifications.deleteNotificationCategoryAsync(identifier);
  }
}

async function schedule({ duel, title, body, actions, due }, platform) {
  const categoryIdentifier = categoryOf(duel.id);
  await Notifications.setNotificationCategoryAsync(
    categoryIdentifier,
    actions.map((action) => ({
      identifier: action.choice,
      buttonTitle: action.title,
      options: { opensAppToForeground: false },
    })),
  );
  await Notifications.scheduleNotificationAsync({
    identifier: duel.id,
    content: { title, body, categoryIdentifier, data: { duel, due } },
    trigger: platform.triggerAt(due),
  });
}

/** @returns {import('../../src/services/glance/interfaces.js').NotificationService} */
export function createNotifications({ platform, inbox, links }) {
  const listeners = new Set();
  const inTurn = createTurns();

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

  return {
    scheduleWeekly: (plan) =>
      inTurn(async () => {
        await platform.nameChannel(plan.name);
        await unschedule();
        for (const notice of timetableOf(plan, new Date())) await schedule(notice, platform);
      }),

    cancel: () =>
      inTurn(async () => {
        await Notifications.dismissAllNotificationsAsync();
        await unschedule();
      }),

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
