import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { instantOf } from '../../src/services/glance/weekly.js';

const CHANNEL = 'weekly_duel';
const ANSWER_TASK = 'weekly-duel-answer';
const ZONE_TASK = 'weekly-duel-zone';
const ZONE_CHECK_MINUTES = 180;

export function triggerAt(due) {
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  return { type, date: instantOf(due), channelId: CHANNEL };
}

/** Android only asks for permission once a channel exists. */
export async function nameChannel(name) {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
}

/** An alarm is set for an instant, so after a change of zone it has to be set again. */
async function followZone() {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const { title, body, categoryIdentifier, data } = request.content;
    const trigger = triggerAt(data.due);
    if (trigger.date.getTime() !== request.trigger.value && trigger.date > new Date()) {
      await Notifications.scheduleNotificationAsync({
        identifier: request.identifier,
        content: { title, body, categoryIdentifier, data },
        trigger,
      });
    }
  }
  return BackgroundTask.BackgroundTaskResult.Success;
}

/** Registers the tasks that Android runs with no screen, even after the app has been killed. */
export function listenWhileShut(respond) {
  TaskManager.defineTask(ANSWER_TASK, async ({ data: { actionIdentifier, notification } }) => {
    if (!actionIdentifier) return;
    // A task gets the notification's data as text, where a listener gets it parsed.
    const { identifier, content } = notification.request;
    const request = { identifier, content: { data: JSON.parse(content.dataString) } };
    await respond({ actionIdentifier, notification: { request } });
  });
  TaskManager.defineTask(ZONE_TASK, followZone);
  Notifications.registerTaskAsync(ANSWER_TASK);
  BackgroundTask.registerTaskAsync(ZONE_TASK, { minimumInterval: ZONE_CHECK_MINUTES });
}
