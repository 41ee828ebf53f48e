import { gameIdsOf } from '@laurel/mobile/src/services/glance/answers.js';
import { timetableOf } from '@laurel/mobile/src/services/glance/weekly.js';
import { storage } from './storage.js';
import { onTold, tellApp } from './system.js';

const KEY = 'notifications';
const UNTOUCHED = { permission: 'undetermined', scheduled: [], onShow: null };

const read = () => storage.get(KEY) ?? UNTOUCHED;
const update = (changes) => storage.set(KEY, { ...read(), ...changes });

/**
 * The local NotificationService. What it schedules is shown by the /phone page.
 * @type {import('@laurel/mobile/src/services/glance/interfaces.js').NotificationService}
 */
export const localNotifications = {
  scheduleWeekly: async (plan) => update({ scheduled: timetableOf(plan, new Date()) }),
  cancel: async () => update({ scheduled: [], onShow: null }),
  permissionStatus: async () => read().permission,
  async requestPermission() {
    if (read().permission === 'undetermined') update({ permission: 'granted' });
    return read().permission;
  },
  async openSettings() {
    window.open('/phone', 'phone');
  },
  onAction: (listener) => onTold('action', listener),
};

/** The system's side of it: delivering, and what a player can do with a notification. */
export const notificationCentre = {
  read,
  setPermission: (permission) => update({ permission }),
  dismiss: () => update({ onShow: null }),

  /** Lets the next notice fall due. Without permission its week passes in silence. */
  deliverNext() {
    const { permission, scheduled } = read();
    update({
      scheduled: scheduled.slice(1),
      onShow: permission === 'granted' ? scheduled[0] : null,
    });
  },

  press(choice, inbox) {
    const answer = { ...read().onShow.duel, choice, at: Date.now() };
    inbox.add(answer);
    update({ onShow: null });
    tellApp('action', gameIdsOf(answer));
  },
};
