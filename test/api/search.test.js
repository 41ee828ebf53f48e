import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newPlayer, playerOf } from '../support/player.js';
import { searchCatalogue } from '../support/searchCatalogue.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests({
  catalogue: { games: searchCatalogue },
  settings: { REQUESTS_PER_MINUTE: 10_000 },
});

let player;
async function search(q, offset = 0) {
  player ??= await newPlayer(stack);
  return player.get(`/search?${new URLSearchParams({ q, offset })}`);
}
const namesFor = async (q) => (await search(q)).body.games.map(({ name }) => name);

const WITCHER = 'The Witcher 3: Wild Hunt';
const ZELDA = 'The Legend of Zelda: Tears of the Kingdom';
const REGATTA = 'Harbour Tales: Moonlit Regatta';

const MEANT = {
  'accents, case and punctuation': {
    '  OKAMI ': 'Ōkami',
    'fear 2': 'F.E.A.R. 2: Project Origin',
    'luigi mansion': "Luigi's Mansion 3",
    'command and conquer': 'Command & Conquer: Red Alert',
    '100% juice': '100% Orange Juice',
  },
  spacing: { megamanx4: 'Mega Man X4', 'star craft': 'StarCraft', tearsofthekingdom: ZELDA },
  numerals: {
    'final fantasy 9': 'Final Fantasy IX',
    'portal ii': 'Portal 2',
    'portal 1': 'Portal',
    'left four dead': 'Left 4 Dead',
    xiii: 'XIII',
    'mega man x': 'Mega Man X',
    'megaman 10': 'Mega Man 10',
    'left for dead': 'Left 4 Dead',
    'fifa 2014': 'FIFA 14',
    'football manager 24': 'Football Manager 2024',
  },
  abbreviations: { 'smash brothers': 'Super Smash Bros. Melee', 'doctor mario': 'Dr. Mario' },
  initials: {
    totk: ZELDA,
    'zelda totk': ZELDA,
    ff7: 'Final Fantasy VII',
    ffix: 'Final Fantasy IX',
    'ff 16': 'Final Fantasy XVI',
    l4d: 'Left 4 Dead',
    l4d2: 'Left 4 Dead 2',
    'civ 6': "Sid Meier's Civilization VI",
  },
  'word order': { 'wild hunt witcher': WITCHER, 'regatta harbour': REGATTA },
  'an unfinished last word': { 'hollow k': 'Hollow Knight', wi: WITCHER, 'moonlit r': REGATTA },
  'another name': { wiedzmin: WITCHER, ведьмак: WITCHER, ゼルダ: ZELDA },
  'one typo': {
    wticher: WITCHER,
    itcher: WITCHER,
    'hollow night': 'Hollow Knight',
    'call fo duty': 'Call of Duty: Black Ops',
    'left 4 ded': 'Left 4 Dead',
    civiliaz: "Sid Meier's Civilization VI",
    'moonlit regata': REGATTA,
    w8tcher: WITCHER,
  },
  'a word too many': {
    'the portal': 'Portal',
    'doom 1993': 'DOOM',
    'hollow knight switch': 'Hollow Knight',
  },
  'add-ons, editions and obscure namesakes': {
    'witcher 3': WITCHER,
    'wild hunt': WITCHER,
    zelda: ZELDA,
    'moonlit regatta': REGATTA,
    'blood and wine': `${WITCHER} - Blood and Wine`,
    'dark souls prepare to die edition': 'Dark Souls: Prepare to Die Edition',
  },
};

for (const [kind, cases] of Object.entries(MEANT)) {
  test(`the game meant comes first despite ${kind}`, async () => {
    const firsts = {};
    for (const query of Object.keys(cases)) [firsts[query]] = await namesFor(query);
    assert.deepEqual(firsts, cases);
  });
}

test('an exact title finds its game, however obscure it is or common its words', async () => {
  for (const title of [
    'Super Puzzle',
    'Super Puzzle Trio',
    'Super Puzzle Arena 399',
    'Zelda',
    '>_<',
  ]) {
    assert.ok((await namesFor(title)).slice(0, 3).includes(title), title);
  }
});

test('an obscure exact title does not hide a famous game that is one typo away', async () => {
  assert.deepEqual(await namesFor('mario cart'), ['Mario Cart', 'Mario Kart 8']);
});

test('pages follow on without repeating a game, and end', async () => {
  const ids = [];
  for (let offset = 0; offset !== null;) {
    const { body } = await search('super puzzle', offset);
    ids.push(...body.games.map(({ id }) => id));
    offset = body.nextOffset;
  }
  assert.ok(ids.length > 150);
  assert.equal(new Set(ids).size, ids.length);
});

test('wildcards, operators and control characters are plain text', async () => {
  for (const query of [
    '',
    '  ',
    '%%',
    '__',
    "''",
    '""',
    '\\\\',
    '\0\0',
    '🎮🎮',
    ':* | !',
    '??',
    'zzqq',
  ]) {
    assert.deepEqual((await search(query)).body, { games: [], nextOffset: null }, query);
  }
  assert.equal((await namesFor("portal\0'2\\"))[0], 'Portal 2');
});

test('no text is a server error', async () => {
  const units = [
    'binary',
    'grapheme',
    'grapheme-ascii',
    fc.constantFrom('a ', 'and ', 'x', '1', '㍿', 'ﷺ'),
  ];
  const text = fc.oneof(...units.map((unit) => fc.string({ unit, maxLength: 25, size: 'max' })));
  const property = fc.asyncProperty(text, async (q) => (await search(q)).status === 200);
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a query over 100 characters, a bad offset or no session is refused', async () => {
  assert.equal((await search('🎮'.repeat(100))).status, 200);
  const { status, body } = await search('a'.repeat(101));
  assert.deepEqual([status, body.code], [400, 'query_too_long']);
  assert.equal((await search('portal', -1)).status, 400);
  assert.equal((await playerOf(stack.url).get('/search?q=portal')).status, 401);
});

test('the index follows a game that is renamed, rated or hidden', async () => {
  const change = (fields) =>
    stack.db.transaction(async (trx) => {
      const rows = await trx('games')
        .insert({ id: 9000, ...fields })
        .onConflict('id')
        .merge()
        .returning('*');
      await stack.services.search.indexGames(trx, rows);
    });

  await change({ name: 'Project Quokka' });
  assert.deepEqual(await namesFor('quokka'), ['Project Quokka']);
  await change({ name: 'Wombat Rising', rating_count: 40 });
  assert.deepEqual([await namesFor('quokka'), await namesFor('wombat')], [[], ['Wombat Rising']]);
  await change({ name: 'Wombat Rising', hidden: true });
  assert.deepEqual(await namesFor('wombat'), []);
});

test('a batch of titles is looked up exactly, saying how each game matched', async () => {
  const titles = ['PORTAL™ 2', 'Ведьмак 3', 'Mega Man X', 'Witcher', '\0'];
  const found = await stack.services.search.findByTitles(titles);
  assert.deepEqual(
    found.map((matches) => matches.map(({ game, by }) => `${by}: ${game.name}`)),
    [
      ['name: Portal 2'],
      [`otherName: ${WITCHER}`],
      ['name: Mega Man X', 'numeral: Mega Man 10'],
      [],
      [],
    ],
  );
});
