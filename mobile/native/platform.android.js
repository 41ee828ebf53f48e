import { Paths } from 'expo-file-system';
import { listenWhileShut, nameChannel, triggerAt } from './android/notifications.js';
import { createAndroidWidget } from './android/widget.jsx';

export const platform = {
  sharedRoot: Paths.document,
  createWidget: createAndroidWidget,
  triggerAt,
  nameChannel,
  listenWhileShut,

  /** The icon's menu and the assistant open plain links, fixed in shortcuts.xml. */
  createShortcuts: () => ({ async update() {} }),
};
