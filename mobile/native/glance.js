import { createInbox } from '../src/services/glance/inbox.js';
import { createLinks } from '../src/services/glance/links.js';
// No extension, so that the bundler takes platform.ios.js or platform.android.js.
import { platform } from './platform';
import { createFileStorage } from './shared/fileStorage.js';
import { createNotifications } from './shared/notifications.js';
import { receiveSystemLinks } from './shared/systemLinks.js';

// Built as this module loads: Android runs a tap on the widget or on a notification with no screen,
// and looks for the handlers as soon as the bundle has been evaluated.
const storage = createFileStorage(platform.sharedRoot);
const inbox = createInbox(storage);
const links = createLinks();
receiveSystemLinks(links);

/** @type {import('../src/services/glance/interfaces.js').GlanceServices} */
export const glanceServices = {
  inbox,
  links,
  widget: platform.createWidget({ storage, inbox }),
  notifications: createNotifications({ platform, inbox, links }),
  shortcuts: platform.createShortcuts({ storage }),
};
