import { createInbox } from '@laurel/mobile/src/services/glance/inbox.js';
import { createLinks } from '@laurel/mobile/src/services/glance/links.js';
import { createWidgetQueue } from '@laurel/mobile/src/services/glance/widgetQueue.js';
import { localNotifications } from './notifications.js';
import { storage } from './storage.js';

export const SHORTCUTS_KEY = 'shortcuts';

const inbox = createInbox(storage);
export const widgetQueue = createWidgetQueue(storage, inbox);

/** @type {import('@laurel/mobile/src/services/glance/interfaces.js').GlanceServices} */
export const glanceServices = {
  inbox,
  links: createLinks(),
  notifications: localNotifications,
  widget: { show: async (face) => widgetQueue.save(face), collect: async () => {} },
  shortcuts: { update: async (shortcuts) => storage.set(SHORTCUTS_KEY, shortcuts) },
};
