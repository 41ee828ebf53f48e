import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import { Skeleton } from '../feedback/Skeleton.jsx';

const TILES = 12;

export function PickSkeleton({ style }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.grid, style]}
    >
      {Array.from({ length: TILES }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton rounded={0} style={styles.cover} />
          <Skeleton width="70%" height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden', flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.3%', gap: space.md, padding: 7, paddingBottom: space.xl },
  cover: { aspectRatio: layout.coverRatio },
});
