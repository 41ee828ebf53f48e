import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile, Touchable } from '../../components/index.js';
import { radius, space } from '../../theme/index.js';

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
    <View role="tablist" style={[styles.tabs, style]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: { flex: 1, flexDirection: 'row', borderRadius: radius.panel },
});
