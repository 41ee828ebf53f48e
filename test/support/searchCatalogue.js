const DLC = 1;
const BUNDLE = 3;

/** Titles that are easily mistaken for each other, with made-up vote counts. */
const TITLES = [
  ['The Witcher 3: Wild Hunt', 5000, { otherNames: ['Wiedźmin 3: Dziki Gon', 'Ведьмак 3'] }],
  ['The Witcher 3: Wild Hunt - Blood and Wine', 900, { game_type: DLC }],
  ['The Witcher 3: Wild Hunt - Complete Edition', 600],
  ['Wild Hunt'],
  ['The Legend of Zelda: Tears of the Kingdom', 2000, { otherNames: ['ゼルダの伝説 ティアーズ'] }],
  ['Zelda'],
  ['Totk'],
  ['Final Fantasy VII', 2000],
  ['Final Fantasy IX', 900],
  ['Final Fantasy XIII', 600],
  ['Final Fantasy XVI'],
  ['XIII', 150],
  ['Mega Man X', 100],
  ['Mega Man X4', 80],
  ['Mega Man 10', 120],
  ['Left 4 Dead', 900],
  ['Left 4 Dead 2', 1500],
  ['Portal', 3000],
  ['Portal 2', 4000],
  ['Dark Souls', 1500, { otherNames: ['Dark Souls: Prepare to Die Edition'] }],
  ['Dark Souls: Prepare to Die Edition', 2],
  ['Hollow Knight', 2000],
  ['Night of the Hollow Pumpkin'],
  ['Ōkami', 400],
  ['F.E.A.R. 2: Project Origin', 300],
  ["Luigi's Mansion 3", 300],
  ["Sid Meier's Civilization VI", 700],
  ['Command & Conquer: Red Alert', 400],
  ['Call of Duty: Black Ops', 1200],
  ['StarCraft', 900],
  ['Doom', 1500, { first_release_date: Date.UTC(2016, 5) / 1000 }],
  ['DOOM', 900, { first_release_date: Date.UTC(1993, 5) / 1000 }],
  ['Harbour Tales: Moonlit Regatta'],
  ["Harbour Tales: Moonlit Regatta - Collector's Edition"],
  ['Super Puzzle Trio', 0, { game_type: BUNDLE }],
  ['100% Orange Juice', 20],
  ['>_<'],
  ['Super Smash Bros. Melee', 700],
  ['Dr. Mario', 100],
  ['Mario Kart 8', 700],
  ['Mario Cart'],
  ['FIFA 14', 200, { first_release_date: Date.UTC(2013, 8) / 1000 }],
  ['FIFA 15', 200, { first_release_date: Date.UTC(2014, 8) / 1000 }],
  ['Football Manager 2023', 90],
  ['Football Manager 2024', 50],
];

/** More than any shortlist holds, all better known than the game called just "Super Puzzle". */
const CROWD = Array.from({ length: 400 }, (_, at) => [
  `Super Puzzle Arena ${at + 1}`,
  at % 2 ? 300 : 0,
]);

export const searchCatalogue = [...TITLES, ...CROWD, ['Super Puzzle']].map(
  ([name, votes, { otherNames = [], ...fields } = {}], at) => ({
    id: at + 1,
    name,
    alternative_names: otherNames.map((other, id) => ({ id, name: other })),
    ...(votes && { total_rating: 80, total_rating_count: votes }),
    ...fields,
  }),
);
