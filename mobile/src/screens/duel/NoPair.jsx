import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useArenaCoverWidth } from '../../components/duels/Arena.jsx';
import { Button, EmptyState, Skeleton } from '../../components/index.js';
import { selectPool } from '../../store/catalogue/selectors.js';
import { syncWanted } from '../../store/sync/loop.js';
import { layout, space } from '../../theme/index.js';

/** Why there is no duel: the pool is on its way, could not be fetched, or is used up. */
export function NoPair({ onUndo }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { games, status } = useSelector(selectPool);
  const width = useArenaCoverWidth();

  if (games.length > 0) {
    return (
      <EmptyState icon="sword-cross" title={t('duel.none.title')} message={t('duel.none.message')}>
        <Button
          icon="magnify"
          label={t('duel.none.search')}
          onPress={() => navigation.navigate('Search')}
        />
        {onUndo && <Button kind="quiet" icon="undo" label={t('common.undo')} onPress={onUndo} />}
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('duel.noPool.title')}
        message={t('duel.noPool.message')}
      >
        <Button label={t('common.retry')} onPress={() => dispatch(syncWanted())} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      <Skeleton width={width} height={width / layout.coverRatio} />
      <Skeleton width={width} height={width / layout.coverRatio} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingTop: space.lg },
});
