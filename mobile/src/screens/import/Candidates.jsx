import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Candidate } from './Candidate.jsx';

export const COLUMNS = 3;

/** The games that a row could mean, its chosen one always among them. Tapping that one clears it. */
export function Candidates({ row, games, limit, onPick, style }) {
  const isChosen = (game) => game.id === row.game?.id;
  const offered = row.game && !games.slice(0, limit).some(isChosen) ? [row.game, ...games] : games;
  return (
    <View role="group" aria-label={row.title} style={[styles.grid, style]}>
      {offered.slice(0, limit).map((game) => (
        <Candidate
          key={game.id}
          game={game}
          chosen={isChosen(game)}
          onPress={() => onPick(isChosen(game) ? null : game)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.lg,
    marginHorizontal: -space.md / 2,
  },
  cell: { width: `${Math.floor(1000 / COLUMNS) / 10}%`, paddingHorizontal: space.md / 2 },
});
