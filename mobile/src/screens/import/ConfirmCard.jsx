import { StyleSheet } from 'react-native';
import { Panel } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { Candidates, COLUMNS } from './Candidates.jsx';
import { RowTitle } from './RowTitle.jsx';

/** A title that could mean several games, with the likeliest to choose from. */
export function ConfirmCard({ row, onPick, onEdit, style }) {
  return (
    <Panel flush testID="confirm-card" lit={Boolean(row.game)} style={style}>
      <RowTitle row={row} onSearch={onEdit} />
      <Candidates
        row={row}
        games={row.candidates}
        limit={COLUMNS}
        onPick={onPick}
        style={styles.candidates}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  candidates: { marginHorizontal: space.lg - space.md / 2, marginBottom: space.sm },
});
