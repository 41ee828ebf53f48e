import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile, Touchable } from '../../components/index.js';
import { radius, space } from '../../theme/index.js';

export const GROUPS = ['matched', 'toConfirm', 'notFound'];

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
            lit={group === selected}
            value={rows.filter((row) => row.group === group).length}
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
