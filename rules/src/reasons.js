/**
 * @typedef {object} Because Why a game is recommended. The server and the app word it alike.
 * @property {string} kind One of REASON_KINDS.
 * @property {number} gameId The player's own game that it rests on.
 * @property {number} [traitId] The genre or theme that the two share, for those kinds.
 */

const GENRES = {
  2: { en: 'Point-and-click', 'es-ES': 'Una aventura gráfica' },
  4: { en: 'A fighting game', 'es-ES': 'Un juego de lucha' },
  5: { en: 'A shooter', 'es-ES': 'Un juego de disparos' },
  7: { en: 'A music game', 'es-ES': 'Un juego musical' },
  8: { en: 'A platformer', 'es-ES': 'Un juego de plataformas' },
  9: { en: 'A game with puzzles', 'es-ES': 'Un juego con puzles' },
  10: { en: 'A game with racing', 'es-ES': 'Un juego con carreras' },
  11: { en: 'Real-time strategy', 'es-ES': 'Estrategia en tiempo real' },
  12: { en: 'A role-playing game', 'es-ES': 'Un juego de rol' },
  13: { en: 'A simulation', 'es-ES': 'Un juego de simulación' },
  14: { en: 'A sports game', 'es-ES': 'Un juego de deportes' },
  15: { en: 'A strategy game', 'es-ES': 'Un juego de estrategia' },
  16: { en: 'Turn-based strategy', 'es-ES': 'Estrategia por turnos' },
  24: { en: 'A tactical game', 'es-ES': 'Un juego táctico' },
  25: { en: 'Close-quarters action', 'es-ES': 'Acción cuerpo a cuerpo' },
  26: { en: 'A quiz game', 'es-ES': 'Un juego de preguntas' },
  30: { en: 'A pinball game', 'es-ES': 'Un juego de pinball' },
  31: { en: 'An adventure', 'es-ES': 'Una aventura' },
  32: { en: 'An indie game', 'es-ES': 'Un juego independiente' },
  33: { en: 'An arcade game', 'es-ES': 'Un juego arcade' },
  34: { en: 'A visual novel', 'es-ES': 'Una novela visual' },
  35: { en: 'A card or board game', 'es-ES': 'Un juego de cartas o de mesa' },
  36: { en: 'A MOBA', 'es-ES': 'Un MOBA' },
};

const THEMES = {
  1: { en: 'An action game', 'es-ES': 'Un juego de acción' },
  17: { en: 'A fantasy world', 'es-ES': 'Un mundo de fantasía' },
  18: { en: 'Science fiction', 'es-ES': 'Ciencia ficción' },
  19: { en: 'A horror game', 'es-ES': 'Un juego de terror' },
  20: { en: 'A thriller', 'es-ES': 'Un juego de suspense' },
  21: { en: 'A fight for survival', 'es-ES': 'Un juego de supervivencia' },
  22: { en: 'A historical setting', 'es-ES': 'Ambientación histórica' },
  23: { en: 'A game with stealth', 'es-ES': 'Un juego con sigilo' },
  27: { en: 'A comedy', 'es-ES': 'Una comedia' },
  28: { en: 'A management game', 'es-ES': 'Un juego de gestión' },
  31: { en: 'A drama', 'es-ES': 'Un drama' },
  33: { en: 'A sandbox', 'es-ES': 'Un sandbox' },
  38: { en: 'An open world', 'es-ES': 'Un mundo abierto' },
  39: { en: 'A war game', 'es-ES': 'Un juego bélico' },
  40: { en: 'A party game', 'es-ES': 'Un juego para fiestas' },
  41: { en: 'An empire builder', 'es-ES': 'Un juego de imperios' },
  43: { en: 'A mystery', 'es-ES': 'Un juego de misterio' },
  44: { en: 'A game with romance', 'es-ES': 'Un juego con romance' },
};

const TRAITS = { genre: GENRES, theme: THEMES };

const SENTENCES = {
  en: ({ title, position, trait }) => {
    const yours = `${title}, your No.\u00a0${position}`;
    return {
      series: `Same series as ${yours}`,
      franchise: `Same franchise as ${yours}`,
      studio: `From the studio behind ${yours}`,
      players: `Players who rank ${title} highly rank this too`,
      genre: `${trait}, like ${yours}`,
      theme: `${trait}, like ${yours}`,
      acclaim: `A well-rated challenger to ${yours}`,
    };
  },
  'es-ES': ({ title, position, trait }) => {
    const yours = `${title}, tu n.º\u00a0${position}`;
    return {
      series: `De la misma saga que ${yours}`,
      franchise: `De la misma franquicia que ${yours}`,
      studio: `Del estudio que creó ${yours}`,
      players: `Quienes ponen ${title} arriba también ponen este`,
      genre: `${trait}, como ${yours}`,
      theme: `${trait}, como ${yours}`,
      acclaim: `Un rival bien valorado para ${yours}`,
    };
  },
};

export const REASON_KINDS = Object.keys(SENTENCES.en({}));

/** Whether a reason can name this IGDB genre or theme. */
export function canWordTrait(kind, traitId) {
  return traitId in TRAITS[kind];
}

/**
 * A card's reason line.
 * @param {Because} because
 * @param {{locale: string, title: string, position: number}} yours The game that it rests on.
 */
export function wordReason({ kind, traitId }, { locale, title, position }) {
  return SENTENCES[locale]({ title, position, trait: TRAITS[kind]?.[traitId]?.[locale] })[kind];
}
