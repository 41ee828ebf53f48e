import { findFocusedRoute } from '@react-navigation/native';
import * as fc from 'fast-check';
import { stateForPath } from '../../src/screens/linking.js';
import { linkTo, pathOf } from '../../src/services/glance/links.js';
import { accountWith } from './account.js';
import { offersOf, UID } from './support.js';

const { duel } = offersOf(2, 'notification')[1];

function open(link, { getState } = accountWith(3)) {
  const state = stateForPath(pathOf(link), { state: getState(), uid: UID });
  return state && findFocusedRoute(state);
}

test.each(
  [
    [linkTo.ranking(), 'Ranking'],
    [linkTo.results(), 'Results'],
    [linkTo.topGame(), 'Game', { gameId: 1 }],
    [linkTo.game(2), 'Game', { gameId: 2 }],
    [linkTo.gameNamed('game three'), 'Game', { gameId: 3 }],
    [linkTo.gameNamed('Ōkami HD'), 'Search', { q: 'Ōkami HD' }],
    [linkTo.search('50% + R&C? #1'), 'Search', { q: '50% + R&C? #1' }],
    [linkTo.search('x'.repeat(500)), 'Search', { q: 'x'.repeat(100) }],
    [linkTo.duel(duel), 'Duel', { pair: { id: duel.id, aId: 3, bId: 4, newIds: [4] } }],
    [linkTo.duel({ ...duel, uid: 'someone else' }), 'Duel'],
    [linkTo.duel({ ...duel, id: 'x' }), 'Duel'],
    [linkTo.duel({ ...duel, bId: 3 }), 'Duel'],
    ['laurel://duel?pair=x&focus=y', 'Duel'],
    ['laurel://game', 'Search'],
    ['laurel://game/NaN', 'Search'],
    ['laurel://game/99999999999999', 'Search'],
    ['laurel://game/%E0%A4%A', 'Ranking'],
    ['laurel://nowhere/at/all', 'Ranking'],
  ].map(([link, name, params]) => ({ link, name, params })),
)('$link opens $name', ({ link, name, params }) => {
  expect(open(link)).toEqual({ name, params });
});

test.each(['laurel://', 'laurel://series?gameId=1'])('%s leaves the screen alone', (link) => {
  expect(open(link)).toBeUndefined();
});

test('no link throws, or hands a screen a game that is not a number', () => {
  const account = accountWith(3);
  const starts = fc.constantFrom('', 'game/', 'game?name=', 'game?gameId=', 'search?q', 'duel?id=');
  fc.assert(
    fc.property(starts, fc.string(), (start, rest) => {
      const route = open(`laurel://${start}${rest}`, account);
      return route?.name !== 'Game' || Number.isInteger(route.params.gameId);
    }),
    { seed: 7, numRuns: 500 },
  );
});
