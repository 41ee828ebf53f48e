/**
 * What the app needs from a phone to offer duels outside itself. An entry point hands in the
 * implementations.
 *
 * @typedef {object} GlanceServices
 * @property {NotificationService} notifications
 * @property {WidgetService} widget
 * @property {ShortcutService} shortcuts
 * @property {ReturnType<import('./inbox.js').createInbox>} inbox
 * @property {ReturnType<import('./links.js').createLinks>} links
 */

/**
 * @typedef {'undetermined' | 'granted' | 'denied'} Permission
 *
 * @typedef {object} NotificationService
 * @property {(mondayHour19: import('./weekly.js').WeeklyPlan) => Promise<void>} scheduleWeekly
 *   Replaces whatever was scheduled with one notice a week.
 * @property {() => Promise<void>} cancel Removes every notice, scheduled or on show.
 * @property {() => Promise<Permission>} permissionStatus
 * @property {(name: string) => Promise<Permission>} requestPermission `name` is what the system's
 *   settings call these notifications.
 * @property {() => Promise<void>} openSettings Opens the system's settings for the app.
 * @property {(listener: (gameIds: number[]) => void) => () => void} onAction Reports a pressed
 *   action, its own game first, once the answer is in the inbox. Returns the way to stop.
 */

/**
 * @typedef {object} WidgetService
 * @property {(face: import('./widgetFace.js').Face) => Promise<void>} show Replaces all that the
 *   widget holds, covers included. Answers already given are kept for the inbox.
 * @property {() => Promise<void>} collect Makes sure that every tap so far is in the inbox.
 */

/**
 * @typedef {object} ShortcutService
 * @property {(shortcuts: import('./shortcuts.js').Shortcuts) => Promise<void>} update
 */

/**
 * JSON values that the app shares with its widget and notification handlers. Calls are synchronous,
 * so that nothing can come between a read and the write that follows it.
 *
 * @typedef {object} SharedStorage
 * @property {() => string[]} keys
 * @property {(key: string) => any} get Null when there is no readable value.
 * @property {(key: string, value: any) => void} set
 * @property {(key: string) => void} remove
 */

export {};
