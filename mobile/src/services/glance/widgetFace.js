import { coverUrl } from '../covers.js';
import { unplayedChoice, winChoice } from './answers.js';
import { linkTo } from './links.js';

/**
 * All that a widget draws, already translated and coloured, since it runs without the app. It
 * holds no null: iOS keeps it in a property list, which has none.
 *
 * @typedef {object} Face
 * @property {string} question
 * @property {Pair[]} pairs
 * @property {import('./answers.js').Answer[]} answers One for each pair answered so far.
 * @property {{pair: Pair, at: number}} [replaced] The pair that was displayed until `at`.
 * @property {import('./answers.js').Answer} [lateAnswer] On iOS, a tap on the replaced pair.
 * @property {{title: string, caption: string, action: string, link: string}} closing Shown when
 *   no pair is left.
 * @property {Record<'ground'|'glow'|'accent'|'onAccent'|'text'|'muted'|'track', string>} colors
 *
 * @typedef {object} Pair
 * @property {import('./answers.js').Duel} duel
 * @property {string} progress
 * @property {{name: string, choice: string, spoken: string, cover?: Cover}[]} sides
 * @property {{label: string, name: string, choice: string, spoken: string}} [unplayed]
 *
 * @typedef {{uri: string, ratio?: number}} Cover
 */

function pairOf({ duel, games }, progress, { t, apiUrl }) {
  const newcomer = games.find((game) => duel.newIds.includes(game.id));
  return {
    duel,
    progress,
    sides: games.map((game) => ({
      name: game.name,
      choice: winChoice(game.id),
      spoken: t('glance.wins', { name: game.name }),
      ...(game.coverImageId && { cover: { uri: coverUrl(apiUrl, game) } }),
    })),
    ...(newcomer && {
      unplayed: {
        label: t('glance.widget.unplayed'),
        name: newcomer.name,
        choice: unplayedChoice(newcomer.id),
        spoken: t('glance.unplayedNamed', { name: newcomer.name }),
      },
    }),
  };
}

function faceOf(state, pairs, { t, colors }) {
  return {
    question: t('glance.widget.question'),
    pairs,
    answers: [],
    closing: {
      title: t(`glance.widget.${state}.title`),
      caption: t(`glance.widget.${state}.caption`),
      action: t(`glance.widget.${state}.action`),
      link: state === 'finished' ? linkTo.results() : linkTo.ranking(),
    },
    colors: {
      ground: colors.background,
      glow: colors.glow,
      accent: colors.primary,
      onAccent: colors.onPrimary,
      text: colors.onSurface,
      muted: colors.onSurfaceVariant,
      track: colors.border,
    },
  };
}

/**
 * @param {{duel: import('./answers.js').Duel, games: object[]}[]} offers
 * @returns {Face}
 */
export function widgetFace(offers, look) {
  const pairs = offers.map((offer, index) => {
    const progress = look.t('glance.progress', { step: index + 1, total: offers.length });
    return pairOf(offer, progress, look);
  });
  return faceOf(pairs.length > 0 ? 'finished' : 'noGames', pairs, look);
}

/** @returns {Face} */
export function signedOutFace(look) {
  return faceOf('signedOut', [], look);
}
