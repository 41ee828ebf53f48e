import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/index.js';
import { radius, space, useTheme } from '../../theme/index.js';

const TITLE_WIDTHS = ['70%', '50%', '85%', '60%', '75%'];

export function LoadingRows({ count = TITLE_WIDTHS.length, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[styles.rows, style]}>
      {TITLE_WIDTHS.slice(0, count).map((width) => (
        <View key={width} style={[styles.row, { backgroundColor: colors.panel }]}>
          <Skeleton width={56} height={75} rounded={0} />
          <View style={styles.words}>
            <Skeleton width={width} height={16} />
            <Skeleton width={40} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
  },
  words: { flex: 1, gap: space.sm },
});
