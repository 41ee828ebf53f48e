/** The parts of expo-notifications that the app uses, over a `system` that tests can look into. */
export const system = {
  deliverNext() {
    const [request] = system.scheduled.values();
    system.scheduled.delete(request.identifier);
    system.onShow.set(request.identifier, { request });
    return request;
  },
};

beforeEach(() => {
  for (const name of ['scheduled', 'onShow', 'categories', 'channels']) system[name] = new Map();
  system.permission = { granted: true };
});

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };

export async function scheduleNotificationAsync({ trigger: { date, ...trigger }, ...request }) {
  system.scheduled.set(request.identifier, {
    ...request,
    trigger: { ...trigger, value: date?.getTime() },
  });
  return request.identifier;
}
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);

export const getPresentedNotificationsAsync = async () => [...system.onShow.values()];
export const dismissNotificationAsync = async (id) => system.onShow.delete(id);
export const dismissAllNotificationsAsync = async () => system.onShow.clear();

export const setNotificationCategoryAsync = async (id, actions) =>
  system.categories.set(id, actions);
export const deleteNotificationCategoryAsync = async (id) => system.categories.delete(id);
export const getNotificationCategoriesAsync = async () =>
  [...system.categories.keys()].map((identifier) => ({ identifier }));
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);

export const getPermissionsAsync = async () => system.permission;
export async function requestPermissionsAsync() {
  system.channelsWhenAsked = system.channels.size;
  return system.permission;
}

export const addNotificationResponseReceivedListener = (listener) => (system.listener = listener);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
export function setNotificationHandler() {}
export function registerTaskAsync() {}
