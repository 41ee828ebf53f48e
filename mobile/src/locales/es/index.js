import app from './app.json';
import common from './common.json';
import discover from './discover.json';
import duel from './duel.json';
import game from './game.json';
import genres from './genres.json';
import glance from './glance.json';
import onboarding from './onboarding.json';
import platforms from './platforms.json';
import ranking from './ranking.json';
import search from './search.json';
import series from './series.json';
import signIn from './signIn.json';
import top from './top.json';
import transfer from './transfer.json';
import waiting from './waiting.json';
import you from './you.json';

export const es = {
  app,
  common,
  discover,
  duel,
  game,
  genres,
  glance,
  onboarding,
  platforms,
  ranking,
  search,
  series,
  signIn,
  top,
  transfer,
  waiting,
  you,
};
