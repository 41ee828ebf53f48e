import { LIMITS } from '@laurel/rules';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { isDuel } from '../services/glance/answers.js';
import { linkTo } from '../services/glance/links.js';
import { matchSpokenName } from '../services/glance/spokenName.js';
import { selectOwnedGames } from '../store/glance/selectors.js';

const TABS = {
  Ranking: 'ranking',
  Duel: { path: 'duel', stringify: { pair: ({ id }) => id } },
  Discover: 'discover',
  Waiting: 'waiting',
  You: 'you',
  Search: 'search',
};

/** Links reach the screens through `useLinking`, so the containers do not also listen for them. */
const ADDRESSES_ONLY = { prefixes: [linkTo.app()], getInitialURL: () => null, subscribe: () => {} };

export const linking = {
  ...ADDRESSES_ONLY,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TABS },
      Onboarding: 'welcome',
      AddMore: 'add',
      Game: 'game/:gameId?',
      Series: 'series',
      NotMeasured: 'not-measured',
      Platforms: 'platforms',
      About: 'about',
      Import: 'import',
      Export: 'export',
      Results: 'results',
    },
  },
};

/** Signed out there is one screen, so the last account's address does not linger. */
export const signedOutLinking = { ...ADDRESSES_ONLY, config: { screens: { SignIn: '' } } };

/** The app itself, and steps of a flow, which have an address only for Back. */
const LEADS_NOWHERE = /^\/*((series|welcome)\b|$)/;
const DUEL_FOCUSES = ['unlock', 'settling', 'cutoff'];
const RANKING = { name: 'Ranking' };

const textOf = (param) =>
  String(param ?? '')
    .trim()
    .slice(0, LIMITS.queryLength);
const gameIdOf = (param) => (/^[1-9]\d{0,8}$/.test(param) ? Number(param) : null);

/** Anyone can send the app a link, so a screen gets only the params that are checked here. */
const WITH_PARAMS = {
  Search: ({ q }) => ({ name: 'Search', params: textOf(q) ? { q: textOf(q) } : undefined }),

  Game({ gameId, name }, { state }) {
    const owned = selectOwnedGames(state);
    const meant = gameId === 'top' ? owned[0] : matchSpokenName(textOf(name), owned);
    const id = gameIdOf(gameId) ?? meant?.id;
    return id ? { name: 'Game', params: { gameId: id } } : WITH_PARAMS.Search({ q: name });
  },

  Duel({ id, a, b, focus, ...params }, { uid }) {
    const [aId, bId, newId] = [a, b, params.new].map(gameIdOf);
    const pair = { id, aId, bId, newIds: [aId, bId].filter((gameId) => gameId === newId) };
    if (isDuel(pair) && params.uid === uid) return { name: 'Duel', params: { pair } };
    return { name: 'Duel', params: DUEL_FOCUSES.includes(focus) ? { focus } : undefined };
  },
};

function routeAt(path) {
  try {
    const parsed = getStateFromPath(path, linking.config);
    return parsed ? findFocusedRoute(parsed) : RANKING;
  } catch {
    // A broken percent escape.
    return RANKING;
  }
}

/**
 * The screens that a link's path opens for an account, or undefined if it asks for none.
 * @param {string} path
 * @param {{state: object, uid: string}} account
 */
export function stateForPath(path, account) {
  if (LEADS_NOWHERE.test(path)) return undefined;
  const { name, params = {} } = routeAt(path);
  const route = WITH_PARAMS[name]?.(params, account) ?? { name };
  return route.name in TABS
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { index: 1, routes: [{ name: 'Tabs' }, route] };
}
