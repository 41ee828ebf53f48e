import { matchSpokenName } from '../../src/services/glance/spokenName.js';

const games = [
  'The Legend of Zelda: Breath of the Wild',
  'Portal 2',
  'The Legend of Zelda: Ocarina of Time',
  'Final Fantasy VII Remake',
  'Final Fantasy VII',
  'Final Fantasy X',
  'Portal',
  'Pokémon Red Version',
  "Baldur's Gate 3",
  'Grand Theft Auto V',
  'Half-Life 2',
  'Ōkami',
  'BioShock',
  'S.T.A.L.K.E.R.: Shadow of Chernobyl',
  'Ratchet & Clank',
  'Hades',
  '大神伝',
].map((name) => ({ name }));

test.each([
  ['portal', 'Portal'],
  ['portal two', 'Portal 2'],
  ['final fantasy siete', 'Final Fantasy VII'],
  ['final fantasy 10', 'Final Fantasy X'],
  ['zelda', 'The Legend of Zelda: Breath of the Wild'],
  ['el zelda okarina', 'The Legend of Zelda: Ocarina of Time'],
  ['pokemon red', 'Pokémon Red Version'],
  ['balders gate three', "Baldur's Gate 3"],
  ['GTA 5', 'Grand Theft Auto V'],
  ['halflife 2', 'Half-Life 2'],
  ['okami', 'Ōkami'],
  ['bio shock', 'BioShock'],
  ['stalker', 'S.T.A.L.K.E.R.: Shadow of Chernobyl'],
  ['ratchet y clank', 'Ratchet & Clank'],
  ['大神伝', '大神伝'],
])('"%s" opens %s', (spoken, name) => {
  expect(matchSpokenName(spoken, games)).toEqual({ name });
});

test.each(['final fantasy 9', 'hades 2', 'halo', 'zelda wind waker', 'the', '?!', ''])(
  '"%s" matches nothing',
  (spoken) => {
    expect(matchSpokenName(spoken, games)).toBeUndefined();
  },
);
