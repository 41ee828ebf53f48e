import * as Linking from 'expo-linking';
import { createInbox } from '../src/services/glance/inbox.js';
import { createLinks } from '../src/services/glance/links.js';
// No extension, so that the bundler takes platform.ios.js or platform.android.js.
import { platform } from './platform';
import { createFileStorage } from './shared/fileStorage.js';
import { createNotifications } from './shared/notifications.js';
import { createShortcuts } from './shared/shortcuts.js';

// Built as this module loads: Android runs a tap on the widget or on a notification with no screen,
// and looks for the handlers as soon as the bundle has been evaluated.
const storage = createFileStorage(platform.sharedRoot);
const inbox = createInbox(storage);
const links = createLinks();

links.open(Linking.getLinkingURL());
Linking.addEventListener('url', ({ url }) => links.open(url));

/** @type {import('../src/services/glance/interfaces.js').GlanceServices} */
export const glanceServices = {
  inbox,
  links,
  widget: platform.createWidget({ storage, inbox }),
  notifications: createNotifications({ platform, inbox, links }),
  shortcuts: createShortcuts({ platform, storage, links }),
};
