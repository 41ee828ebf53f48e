import { Paths } from 'expo-file-system';
import { listenWhileShut, nameChannel, triggerAt } from './android/notifications.js';
import { createAndroidWidget } from './android/widget.jsx';

export const platform = {
  sharedRoot: Paths.document,
  createWidget: createAndroidWidget,
  // The ranking and search are in the menu already, as the shortcuts that the assistant uses.
  menuIcons: { game: 'shortcut_game' },
  triggerAt,
  nameChannel,
  listenWhileShut,
};
