import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  NoPlatformMatch,
  PlatformChips,
  Screen,
  SyncStatus,
  useFocusedSelector,
  useListPadding,
  usePlatformFilter,
} from '../../components/index.js';
import { selectWaitingRows } from '../../store/account/selectors.js';
import { layout, space } from '../../theme/index.js';
import { WaitingRow } from './WaitingRow.jsx';

const renderRow = ({ item }) => <WaitingRow row={item} style={styles.row} />;

export function WaitingScreen({ navigation }) {
  const { t } = useTranslation();
  const padding = useListPadding();
  const rows = useFocusedSelector(selectWaitingRows);
  const filter = usePlatformFilter(useMemo(() => rows.map(({ game }) => game), [rows]));
  const shown = useMemo(() => rows.filter(({ game }) => filter.matches(game)), [rows, filter]);
  const list = useRef(null);
  useScrollToTop(list);
  const search = { label: t('waiting.find'), onPress: () => navigation.navigate('Search') };

  if (rows.length === 0) {
    return (
      <Screen scroll title={t('waiting.title')}>
        <SyncStatus />
        <EmptyState
          icon="bookmark-outline"
          title={t('waiting.empty')}
          message={t('waiting.emptyMessage')}
        >
          <Button icon="magnify" {...search} />
          <Button
            kind="quiet"
            icon="compass"
            label={t('waiting.ideas')}
            onPress={() => navigation.navigate('Discover')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      flush
      title={t('waiting.title')}
      subtitle={t('waiting.subtitle', { count: rows.length })}
      actions={<IconButton icon="plus" {...search} />}
    >
      <PlatformChips filter={filter} />
      <SyncStatus style={styles.syncStatus} />
      {shown.length === 0 ? (
        <NoPlatformMatch filter={filter} />
      ) : (
        <FlashList
          ref={list}
          data={shown}
          renderItem={renderRow}
          keyExtractor={({ gameId }) => String(gameId)}
          // A game that joins at the top must come into view, not slip in above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  syncStatus: { marginHorizontal: layout.gutter, marginBottom: space.sm },
  row: { marginBottom: space.sm },
});
