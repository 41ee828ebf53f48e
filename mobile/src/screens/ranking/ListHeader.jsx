import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  SyncStatus,
  Text,
  Touchable,
  useFocusedSelector,
} from '../../components/index.js';
import {
  selectAccount,
  selectGameCount,
  selectMeasuredCount,
} from '../../store/account/selectors.js';
import { layout, radius, space, useHasLargeText, useTheme } from '../../theme/index.js';

const selectDuelCount = (state) => selectAccount(state).duelCount;

/** What sits above the games: those not measured, what waits to sync and, if asked for, Add more. */
export function ListHeader({ offersMore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  const games = useFocusedSelector(selectGameCount);
  const duels = useFocusedSelector(selectDuelCount);
  const notMeasured = games - useFocusedSelector(selectMeasuredCount);
  const totals = [t('common.games', { count: games }), t('common.duels', { count: duels })];

  return (
    <View>
      {(offersMore || notMeasured > 0) && (
        <View style={[!hasLargeText && styles.row, styles.spaced]}>
          {notMeasured > 0 ? (
            <Touchable
              onPress={() => navigate('NotMeasured')}
              style={[
                styles.row,
                styles.notMeasured,
                { backgroundColor: colors.panel, borderColor: colors.border },
              ]}
            >
              <Icon name="scale-balance" size={20} />
              <Text style={styles.words}>
                {t('ranking.notMeasured.row', { count: notMeasured })}
              </Text>
              <Icon name="chevron-right" size={20} />
            </Touchable>
          ) : (
            <Text preset="caption" tone="muted" style={styles.words}>
              {totals.join(' · ')}
            </Text>
          )}
          {offersMore && (
            <Button
              kind="text"
              compact
              icon="plus"
              label={t('common.addMore')}
              onPress={() => navigate('AddMore')}
              style={styles.addMore}
            />
          )}
        </View>
      )}
      <SyncStatus style={styles.spaced} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spaced: { marginBottom: space.sm },
  notMeasured: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.touch,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  addMore: { marginHorizontal: -space.sm },
});
