import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/index.js';
import { radius, useTheme } from '../../../theme/index.js';
import { hasCrossedCutoff } from './places.js';

/** A place's title and marks. The marks are smaller than a `Tag`, which is wider than a tile. */
export function PlaceName({ row, center }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { game, entry } = row;
  const mark = [styles.mark, { alignSelf: center ? 'center' : 'flex-start' }];

  return (
    <>
      <Text
        preset="caption"
        tone={center && game ? 'default' : 'muted'}
        center={center}
        numberOfLines={center ? 4 : 3}
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {game ? game.name : t('top.openPlace')}
      </Text>
      {game && hasCrossedCutoff(row) && (
        <Text
          preset="small"
          weight="semibold"
          tone="onAccent"
          center
          style={[mark, { backgroundColor: colors.primary, borderColor: colors.primary }]}
        >
          {t('top.justIn')}
        </Text>
      )}
      {entry?.state === 'settling' && (
        <Text
          preset="small"
          tone="muted"
          center
          style={[mark, styles.dashed, { borderColor: colors.outline }]}
        >
          {t('common.stillSettling')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  mark: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed' },
});
