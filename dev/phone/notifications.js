import { gameIdsOf } from '@laurel/mobile/src/services/glance/answers.js';
import { timetableOf } from '@laurel/mobile/src/services/glance/weekly.js';
import { storage } from './storage.js';
import { onTold, tellApp } from './system.js';

// One storage key per field, because the app's tab and /phone can write concurrently.
const readState = () => ({
  permission: storage.get('permission') ?? 'undetermined',
  scheduled: storage.get('scheduled') ?? [],
  presentedNotice: storage.get('presentedNotice'),
});

function updateState(changes) {
  for (const [key, value] of Object.entries(changes)) storage.set(key, value);
}

/**
 * The local NotificationService. What it schedules is shown by the /phone page.
 * @type {import('@laurel/mobile/src/services/glance/interfaces.js').NotificationService}
 */
export const localNotifications = {
  scheduleWeekly: async (plan) => updateState({ scheduled: timetableOf(plan, new Date()) }),
  cancel: async () => updateState({ scheduled: [], presentedNotice: null }),
  permissionStatus: async () => readState().permission,
  async requestPermission() {
    if (readState().permission === 'undetermined') updateState({ permission: 'granted' });
    return readState().permission;
  },
  async openSettings() {
    window.open('/phone', 'phone');
  },
  onAction: (listener) => onTold('action', listener),
};

/** The system's side of it: delivering, and what a player can do with a notification. */
export const notificationCentre = {
  readState,
  setPermission: (permission) => updateState({ permission }),
  dismiss: () => updateState({ presentedNotice: null }),

  /** Lets the next notice fall due. Without permission its week passes in silence. */
  deliverNext() {
    const {
      permission,
      scheduled: [next = null, ...later],
    } = readState();
    updateState({
      scheduled: later,
      presentedNotice: permission === 'granted' ? next : null,
    });
  },

  press(choice, inbox) {
    const answer = { ...readState().presentedNotice.duel, choice, at: Date.now() };
    inbox.add(answer);
    updateState({ presentedNotice: null });
    tellApp('action', gameIdsOf(answer));
  },
};
