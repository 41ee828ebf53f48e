import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Skeleton, useColumnWidth } from '../../components/index.js';
import { layout, space } from '../../theme/index.js';
import { COVER_SHARE } from './GameHeader.jsx';

/** A game that the phone does not have: on its way, unreachable, or not in the catalogue. */
export function MissingGame({ failure, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coverWidth = useColumnWidth() * COVER_SHARE;

  if (failure === 'refused') {
    return (
      <EmptyState
        icon="magnify"
        title={t('game.unknown.title')}
        message={t('game.unknown.message')}
      >
        <Button
          icon="magnify"
          label={t('common.tabs.search')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
        />
      </EmptyState>
    );
  }
  if (failure) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('game.unreachable.title')}
        message={t('game.unreachable.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      <Skeleton width={coverWidth} height={coverWidth / layout.coverRatio} rounded={0} />
      <Skeleton width={220} height={32} />
      <Skeleton width={260} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: space.md },
});
