import { TOP_PLACES } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ProgressBar, Text } from '../../../components/index.js';
import { space, useHasLargeText } from '../../../theme/index.js';
import { PosterSheet } from '../poster/PosterSheet.jsx';

/** How full the Top 100 is, with the ways to add to it and to share it. */
export function PlacesFilled({ filled, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSharing, setSharing] = useState(false);
  const hasLargeText = useHasLargeText();
  const label = t('top.filled', { filled, places: TOP_PLACES });

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.count, hasLargeText && styles.fullWidth]}>
        <Text preset="caption" tone="muted">
          {label}
        </Text>
        <ProgressBar value={filled} max={TOP_PLACES} label={label} style={styles.bar} />
      </View>
      <IconButton
        icon="plus"
        label={t('common.addMore')}
        onPress={() => navigation.navigate('AddMore')}
      />
      <Button
        kind="quiet"
        compact
        icon="share-variant"
        label={t('top.share')}
        onPress={() => setSharing(true)}
      />
      {isSharing && <PosterSheet onClose={() => setSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
  },
  count: { flex: 1, gap: 6, marginRight: space.xs },
  fullWidth: { minWidth: '100%', marginRight: 0 },
  bar: { height: 4 },
});
