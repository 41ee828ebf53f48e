import { Paths } from 'expo-file-system';
import { SchedulableTriggerInputTypes } from 'expo-notifications';
import { APP_GROUP } from './identifiers.js';
import { createShortcuts } from './ios/shortcuts.js';
import { createIosWidget } from './ios/widget.js';

export const platform = {
  sharedRoot: Paths.appleSharedContainers[APP_GROUP],
  createWidget: createIosWidget,
  createShortcuts,

  /** A calendar trigger with no zone follows the local clock wherever the phone goes. */
  triggerAt: (due) => ({ type: SchedulableTriggerInputTypes.CALENDAR, ...due, minute: 0 }),

  /** iOS has no channels. */
  async nameChannel() {},

  /** While the app is shut, swift/WeeklyAnswers.swift takes the answers. */
  listenWhileShut() {},
};
