export const APP_ID = 'app.laurel.games';

/** The container that the iOS app shares with its widget. SharedStorage.swift names both again. */
export const APP_GROUP = `group.${APP_ID}`;
export const SHARED_FOLDER = 'glance';

export const WIDGET_NAME = 'DuelWidget';
