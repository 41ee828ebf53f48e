import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@laurel/rules';
import { eventOf, onboarding, win } from '../support/events.js';
import { newPlayer } from '../support/player.js';
import { previewImport } from '../support/previewImport.js';
import { serveDuringTests } from '../support/server.js';
import { signedInPlayer } from '../support/signIn.js';

const games = [
  ['Ōkami', 2006],
  ['Papers, Please', 2013],
  ['Prey', 2006],
  ['Prey', 2017],
  ['LEGO Island', 1997],
  ['=Equals', 2020],
  ['+Plus', 2020],
  ['-Minus', 2020],
  ['@Home; "Away"', 2020],
  ['Starfall', 1989, 0],
  ['Starfall: Heirs of the Sun', 2015, 5000],
  ['Castle of the Endless Night II', 1998, 60],
  ['Castle of the Endless Light II', 2021, 0],
  ['Castle of the Endless Night III', 2001, 0],
].map(([name, year, votes = 400], at) => ({
  id: at + 1,
  name,
  first_release_date: Date.UTC(year, 5) / 1000,
  ...(votes && { total_rating: 80, total_rating_count: votes }),
}));

const stack = serveDuringTests({ catalogue: { games } });

const preview = async (content, options) =>
  previewImport(stack, await newPlayer(stack), content, options);
const outcomes = ({ rows }) =>
  rows.map(({ match, candidates }) => match?.id ?? candidates.map(({ id }) => id));

async function playerWithLibrary() {
  const player = await newPlayer(stack);
  await player.record([
    onboarding([1, 2]),
    win(2, 1),
    eventOf('add', { gameIds: [3, 6, 7, 8], source: 'import' }),
    eventOf('wait', { gameIds: [9] }),
  ]);
  return player;
}

test('each row is matched, left to confirm or not found, and nothing is written', async () => {
  const player = await newPlayer(stack);
  const titles = ['OKAMI', 'LEGOⓇ Island™', 'Prey (2017)', 'Prey', 'Papers, Plaese', 'Zzyzx Road'];
  const { body } = await previewImport(stack, player, titles.join('\n'));
  assert.deepEqual(outcomes(body), [1, 5, 4, [3, 4], [2], []]);
  assert.equal((await player.collection()).revision, 0);
});

test("a store's edition is offered its base game, to confirm", async () => {
  const { body } = await preview('LEGO Island - Game of the Year Edition');
  assert.deepEqual(outcomes(body), [[5]]);
});

test("a famous game's short name is not taken for an obscure namesake", async () => {
  const { body } = await preview('Starfall\nStarfall (1989)');
  assert.deepEqual(outcomes(body), [[11, 10], 10]);
});

test("a typo that spells an obscure game's title is left to confirm", async () => {
  const { body } = await preview('Castle of the Endless Light II');
  assert.deepEqual(outcomes(body), [[13, 12]]);
});

test('an obscure title with its year matches, even one typo from a known game', async () => {
  const { body } = await preview('Castle of the Endless Light II (2021)');
  assert.deepEqual(outcomes(body), [13]);
});

test("an obscure sequel's numeral is not taken for a typo", async () => {
  const { body } = await preview('Castle of the Endless Night III');
  assert.deepEqual(outcomes(body), [14]);
});

test('an IGDB id comes first, and an unknown one falls back to the title', async () => {
  const { body } = await preview('Title,IGDB ID\nPresa,3\n,2\nŌkami,777');
  assert.deepEqual(outcomes(body), [3, 2, 1]);
});

test('the body is taken as bytes, whatever its content type', async () => {
  for (const type of ['text/csv', 'application/json', 'application/x-www-form-urlencoded']) {
    assert.deepEqual(outcomes((await preview('Ōkami', { type })).body), [1], type);
  }
});

test('matching in steps gives what matching at once does', async () => {
  const content = 'Title,Year,Status\nŌkami,,Played\nPrey,2006,Backlog\nPrey,,Backlog';
  const { rows, remaining } = (await preview(content, { limit: 1 })).body;
  const rest = await (await newPlayer(stack)).post('/import/matches', { rows: remaining });
  assert.equal(rows.length, 1);
  assert.deepEqual([...rows, ...rest.body.rows], (await preview(content)).body.rows);
});

test('an unreadable or oversized file is refused with its cause', async () => {
  const refusalOf = async (content) => {
    const { status, body } = await preview(content);
    return [status, body.code, body.row];
  };
  assert.deepEqual(await refusalOf(''), [422, 'no_titles', undefined]);
  assert.deepEqual(await refusalOf('Title,Year\n"Prey,2006'), [422, 'broken_quotes', 2]);
  const tooLong = 'Prey\n'.repeat(LIMITS.importRows + 1);
  assert.deepEqual(await refusalOf(tooLong), [413, 'too_many_rows', undefined]);
  const tooLarge = Buffer.alloc(LIMITS.importBytes + 1, 'a');
  assert.deepEqual(await refusalOf(tooLarge), [413, 'too_large', undefined]);
  assert.equal((await previewImport(stack, {}, 'Prey')).status, 401);
});

test('the CSV keeps accents, and keeps formulas as text', async () => {
  const { sessionToken } = await playerWithLibrary();
  const headers = { authorization: `Bearer ${sessionToken}` };
  const { body } = await stack.app.inject({ url: '/export/ranking.csv', headers });
  assert.deepEqual(body.replace(/\d{4}-\d\d-\d\d/g, 'today').split('\r\n'), [
    '\uFEFFPosition,Title,Year,Status,Elo,Duels,Added,IGDB ID',
    '1,"Papers, Please",2013,Played,1506,1,today,2',
    '2,Ōkami,2006,Played,1484,1,today,1',
    ',Prey,2006,Played,,0,today,3',
    `,"'=Equals",2020,Played,,0,today,6`,
    `,"'+Plus",2020,Played,,0,today,7`,
    `,"'-Minus",2020,Played,,0,today,8`,
    `,"'@Home; ""Away""",2020,Waiting,,,today,9`,
  ]);
});

for (const locale of ['en', 'es-ES']) {
  test(`the ${locale} CSV imports back with every game matched, on its own shelf`, async () => {
    const csv = await (await playerWithLibrary()).get(`/export/ranking.csv?locale=${locale}`);
    const { body } = await preview(csv.body);
    assert.deepEqual(outcomes(body), [2, 1, 3, 6, 7, 8, 9]);
    for (const { title, match, shelf } of body.rows) {
      assert.deepEqual([title, shelf], [match.name, match.id === 9 ? 'waiting' : 'played']);
    }
  });
}

test("the JSON holds the account's data with its duels, and nobody else's", async () => {
  const player = await playerWithLibrary();
  await player.record([eventOf('remove', { gameId: 1 })]);
  const { body } = await player.get('/export/account.json');
  assert.equal(body.account.uid, player.uid);
  assert.deepEqual([body.entries.length, body.waiting.length, body.history.length], [5, 1, 5]);
  assert.deepEqual(
    body.duels.map(({ aId, bId, winnerId }) => [aId, bId, winnerId]),
    [[2, 1, 2]],
  );
  assert.equal(body.games.find(({ id }) => id === 1).name, 'Ōkami');
  assert.ok(!JSON.stringify(body).includes(player.sessionToken));

  const other = (await (await newPlayer(stack)).get('/export/account.json')).body;
  assert.deepEqual([other.entries, other.duels, other.games], [[], [], []]);
});

test('the JSON has the provider identity without its refresh token', async () => {
  const player = await signedInPlayer(stack, 'apple');
  const { identity } = (await player.get('/export/account.json')).body;
  assert.deepEqual(Object.keys(identity), ['provider', 'subject', 'name']);
});

test("the JSON's history has only the last snapshot event", async () => {
  const player = await newPlayer(stack);
  const snapshots = [[1], [2, 1]].map((gameIds) => eventOf('snapshot', { gameIds }));
  await player.record(snapshots);
  const { history } = (await player.get('/export/account.json')).body;
  assert.deepEqual(history, snapshots.slice(1));
});
