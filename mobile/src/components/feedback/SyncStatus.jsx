import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectUnsent } from '../../store/account/selectors.js';
import { selectOnline, selectSyncFailure } from '../../store/status.js';
import { space } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';

function selectSign(state) {
  const isOnline = selectOnline(state);
  // While sending works, the outbox empties too fast for a sign to be more than a flicker.
  if (isOnline && !selectSyncFailure(state)) return null;
  const { duels, changes } = selectUnsent(state);
  if (duels > 0) return { key: 'common.duelsWaiting', count: duels };
  if (changes > 0) return { key: 'common.changesWaiting', count: changes };
  return isOnline ? null : { key: 'common.offline' };
}

/** A quiet line about what is waiting to reach the server. It is absent when all is well. */
export function SyncStatus({ style }) {
  const { t } = useTranslation();
  const sign = useSelector(selectSign, shallowEqual);
  if (!sign) return null;
  return (
    <View role="status" testID="sync-status" style={[styles.sign, style]}>
      <Icon
        name={sign.count ? 'cloud-upload-outline' : 'cloud-off-outline'}
        size={16}
        tone="muted"
      />
      <Text preset="caption" tone="muted" style={styles.words}>
        {t(sign.key, { count: sign.count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
