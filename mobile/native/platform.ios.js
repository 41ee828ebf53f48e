import { Paths } from 'expo-file-system';
import { SchedulableTriggerInputTypes } from 'expo-notifications';
import { APP_GROUP } from './identifiers.js';
import { createIosWidget } from './ios/widget.js';

export const platform = {
  sharedRoot: Paths.appleSharedContainers[APP_GROUP],
  createWidget: createIosWidget,
  menuIcons: { ranking: 'symbol:list.number', search: 'search', game: 'symbol:trophy' },

  /** A calendar trigger with no zone follows the local clock wherever the phone goes. */
  triggerAt: (due) => ({ type: SchedulableTriggerInputTypes.CALENDAR, ...due, minute: 0 }),

  /** iOS has no channels. */
  async nameChannel() {},

  /** While the app is shut, swift/WeeklyAnswers.swift takes the answers. */
  listenWhileShut() {},
};
