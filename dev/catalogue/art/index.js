import { GENRES } from '../built-in/reference.js';
import { createCanvas } from './canvas.js';
import { MOODS } from './palette.js';
import * as scenes from './scenes/index.js';

const SCENES = { ...scenes };

const SCENES_BY_GENRE = {
  [GENRES.fighting]: ['showdown'],
  [GENRES.shooter]: ['battlefield', 'outpost', 'corridor', 'citadel', 'orbit', 'alienWorld'],
  [GENRES.music]: ['concert'],
  [GENRES.platform]: ['hills', 'cavern', 'jungle', 'summit'],
  [GENRES.puzzle]: ['blocks', 'maze', 'chamber', 'voxels'],
  [GENRES.racing]: ['highway', 'skyway', 'coast'],
  [GENRES.rpg]: ['quest', 'dragon', 'gothic', 'skyIsles', 'greatTree', 'forest'],
  [GENRES.simulator]: ['farm', 'town', 'island'],
  [GENRES.sport]: ['stadium'],
  [GENRES.strategy]: ['empire', 'town'],
  [GENRES.cards]: ['cards'],
};

/** A game from outside the built-in list names no scene, so its genre and id choose one. */
function artByGenre({ id, genres = [] }) {
  const suited = genres.flatMap((genre) => SCENES_BY_GENRE[genre] ?? []);
  const byId = (options) => options[id % options.length];
  return {
    scene: byId(suited.length > 0 ? suited : Object.keys(SCENES)),
    mood: byId(Object.keys(MOODS)),
    take: id,
  };
}

/** Draws a game's cover as an SVG of `game.cover.width` by `game.cover.height`, the same each time. */
export function drawCover(game) {
  const { scene, mood, take } = game.art ?? artByGenre(game);
  const canvas = createCanvas({ ...game.cover, seed: game.id, mood, take });
  canvas.place({ flip: canvas.inTurn([false, true, true, false, true]) }, () =>
    SCENES[scene](canvas),
  );
  return canvas.toSvg();
}
