import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';

/** Steps of a flow. They have an address so that Back works, but nothing can open them by it. */
const TRANSIENT = /^\/?(series|welcome)\b/;

export const linking = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Ranking: 'ranking',
          Duel: 'duel',
          Discover: 'discover',
          Waiting: 'waiting',
          You: 'you',
          Search: 'search',
        },
      },
      Onboarding: 'welcome',
      AddMore: 'add',
      Game: { path: 'game/:gameId', parse: { gameId: Number } },
      Series: 'series',
      NotMeasured: 'not-measured',
      Platforms: 'platforms',
      About: 'about',
      Import: 'import',
      Export: 'export',
      Results: 'results',
    },
  },
  getStateFromPath: (path, config) =>
    TRANSIENT.test(path) ? undefined : getStateFromPath(path, config),
};

/** Signed out there is one screen, so the last account's address does not linger. */
export const signedOutLinking = { prefixes: linking.prefixes, config: { screens: { SignIn: '' } } };
