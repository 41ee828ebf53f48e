/**
 * What the system itself shows, in the phone's language rather than the account's. The words of
 * Siri's phrases and of the iOS widget gallery are in ios/swift/*.xcstrings.
 */
export const SYSTEM_STRINGS = {
  en: {
    ios: {
      NSMicrophoneUsageDescription: 'Laurel listens only while you say the name of a game.',
      NSSpeechRecognitionUsageDescription: 'Laurel turns the name you say into a search.',
    },
    android: {
      widget_name: 'Duel',
      widget_summary: 'Pick the winner between two games.',
      shortcut_ranking: 'Ranking',
      shortcut_ranking_long: 'My ranking',
      shortcut_search: 'Search',
      shortcut_search_long: 'Search for a game',
      shortcut_game: 'My No. 1',
      shortcut_game_long: 'My No. 1 game',
    },
  },
  es: {
    ios: {
      NSMicrophoneUsageDescription: 'Laurel solo escucha mientras dices el nombre de un juego.',
      NSSpeechRecognitionUsageDescription: 'Laurel convierte el nombre que dices en una búsqueda.',
    },
    android: {
      widget_name: 'Duelo',
      widget_summary: 'Elige al ganador entre dos juegos.',
      shortcut_ranking: 'Ranking',
      shortcut_ranking_long: 'Mi ranking',
      shortcut_search: 'Buscar',
      shortcut_search_long: 'Buscar un juego',
      shortcut_game: 'Mi n.º 1',
      shortcut_game_long: 'Mi juego n.º 1',
    },
  },
};
