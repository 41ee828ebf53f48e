import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatTile, TileRow, Touchable } from '../../components/index.js';
import { radius } from '../../theme/index.js';

const GROUPS = ['matched', 'toConfirm', 'notFound'];

/** How many rows there are, and how many of them the player has settled. */
function countOf(rows) {
  const settled = rows.filter(({ game, match }) => game && !match).length;
  return settled > 0 ? `${settled}/${rows.length}` : rows.length;
}

/** The three counts, which are also the way between their lists. */
export function GroupTabs({ rows, selected, onSelect, style }) {
  const { t } = useTranslation();
  return (
    <TileRow role="tablist" style={style}>
      {GROUPS.map((group) => (
        <Touchable
          key={group}
          role="tab"
          aria-selected={group === selected}
          onPress={() => onSelect(group)}
          style={styles.tab}
        >
          <StatTile
            accessible={false}
            lit={group === selected}
            value={countOf(rows.filter((row) => row.group === group))}
            label={t(`transfer.groups.${group}.label`)}
          />
        </Touchable>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, borderRadius: radius.panel },
});
