import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, Skeleton } from '../../components/index.js';
import { layout, radius, space } from '../../theme/index.js';
import { COVER_WIDTH } from './Card.jsx';

const TITLE_WIDTHS = ['60%', '80%', '50%'];

export function LoadingCards() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spaced}>
      {TITLE_WIDTHS.map((width) => (
        <Panel key={width} style={[styles.card, styles.spaced]}>
          <View style={[styles.row, styles.spaced]}>
            <Skeleton width={COVER_WIDTH} height={COVER_WIDTH / layout.coverRatio} rounded={0} />
            <View style={[styles.wide, styles.spaced]}>
              <Skeleton width={width} height={22} />
              <Skeleton width="40%" height={12} />
              <Skeleton width="90%" height={16} />
            </View>
          </View>
          <View style={[styles.row, styles.spaced]}>
            <Skeleton height={layout.touch} rounded={radius.pill} style={styles.wide} />
            <Skeleton height={layout.touch} rounded={radius.pill} width="38%" />
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  spaced: { gap: space.md },
  row: { flexDirection: 'row' },
  wide: { flex: 1 },
});
