import { DISCOVER_UNLOCK } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Cover,
  EmptyState,
  Icon,
  Panel,
  ProgressBar,
  Screen,
  Text,
} from '../../components/index.js';
import { selectMeasuredCount, selectRows } from '../../store/account/selectors.js';
import { layout, space, useTheme } from '../../theme/index.js';

export function Locked() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const count = useSelector(selectMeasuredCount);
  const measured = useSelector(selectRows).filter(({ entry }) => entry.duels > 0);
  const slots = Array.from({ length: DISCOVER_UNLOCK }, (_, at) => measured[at]?.game);
  const progress = t('discover.locked.progress', { done: count, total: DISCOVER_UNLOCK });

  return (
    <Screen scroll title={t('common.tabs.discover')}>
      <EmptyState
        icon="lock-outline"
        title={t('discover.locked.title', { count: DISCOVER_UNLOCK - count })}
        message={t('discover.locked.message')}
      >
        <Panel style={styles.progress}>
          <View style={styles.slots}>
            {slots.map((game, at) => (
              <View key={at} style={styles.slot}>
                {game ? (
                  <Cover game={game} label={game.name} />
                ) : (
                  <View style={[styles.open, { borderColor: colors.outline }]}>
                    <Icon name="sword-cross" size={18} color={colors.outline} />
                  </View>
                )}
              </View>
            ))}
          </View>
          <ProgressBar value={count} max={DISCOVER_UNLOCK} label={progress} />
          <Text preset="subtitle" tone="accent" center>
            {progress}
          </Text>
        </Panel>
        <Button
          icon="sword-cross"
          label={t('discover.locked.duel')}
          onPress={() => navigate('Duel', { focus: 'unlock' })}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md, marginBottom: space.sm },
  slots: { flexDirection: 'row', gap: space.sm },
  slot: { flex: 1 },
  open: {
    aspectRatio: layout.coverRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
