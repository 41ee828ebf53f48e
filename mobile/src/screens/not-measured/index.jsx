import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Screen,
  SectionTitle,
  useFocusedSelector,
  useListPadding,
} from '../../components/index.js';
import { selectNotMeasured } from '../../store/account/selectors.js';
import { space } from '../../theme/index.js';
import { NotMeasuredRow } from './NotMeasuredRow.jsx';

const titled = (group, rows) => (rows.length > 0 ? [{ group }, ...rows] : []);

/** Owned games with no duel: pending ones get a placement, and first picks their opening duels. */
export function NotMeasuredScreen({ navigation }) {
  const { t } = useTranslation();
  const padding = useListPadding();
  const rows = useFocusedSelector(selectNotMeasured);
  const { items, pendingCount } = useMemo(() => {
    const pending = rows.filter(({ entry }) => entry.state === 'pending');
    const picks = rows.filter(({ entry }) => entry.state !== 'pending');
    return {
      items: [...titled('pending', pending), ...titled('picks', picks)],
      pendingCount: pending.length,
    };
  }, [rows]);
  const frame = { title: t('ranking.notMeasured.title'), onBack: navigation.goBack };

  if (rows.length === 0) {
    return (
      <Screen scroll {...frame}>
        <EmptyState
          icon="scale-balance"
          title={t('ranking.notMeasured.none')}
          message={t('ranking.notMeasured.noneMessage')}
        >
          <Button
            label={t('ranking.notMeasured.seeRanking')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Ranking' })}
          />
          <Button
            kind="quiet"
            icon="plus"
            label={t('common.addMore')}
            onPress={() => navigation.navigate('AddMore')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const duelPicks = {
    label: t('ranking.notMeasured.duel'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Duel', params: { focus: 'settling' } }),
  };
  const placePending = {
    label: t('ranking.notMeasured.placeAll', { count: pendingCount }),
    onPress: () => navigation.navigate('Series', { pending: true }),
  };

  function renderItem({ item }) {
    if (!item.group) return <NotMeasuredRow row={item} style={styles.item} />;
    return (
      <View style={[styles.group, styles.item]}>
        <SectionTitle style={styles.title}>
          {t(`ranking.notMeasured.groups.${item.group}`)}
        </SectionTitle>
        {item.group === 'picks' && pendingCount > 0 && (
          <Button compact kind="quiet" icon="sword-cross" {...duelPicks} />
        )}
      </View>
    );
  }

  return (
    <Screen
      flush
      {...frame}
      subtitle={t('ranking.notMeasured.subtitle', { count: rows.length })}
      footer={<Button icon="sword-cross" {...(pendingCount > 0 ? placePending : duelPicks)} />}
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ group, gameId }) => group ?? String(gameId)}
        getItemType={({ group }) => (group ? 'title' : 'row')}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: space.sm },
  group: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  title: { flex: 1, marginTop: 0 },
});
