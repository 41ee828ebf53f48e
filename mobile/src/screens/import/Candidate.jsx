import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Cover, Icon, Text, Touchable } from '../../components/index.js';
import { selectPlatforms } from '../../store/catalogue/selectors.js';
import { space } from '../../theme/index.js';

const PLATFORMS_SHOWN = 2;

/** Namesakes are told apart by cover, year and platform, so the year leads. */
export function Candidate({ game, chosen, onPress, style }) {
  const { t } = useTranslation();
  const year = game.year ?? t('transfer.review.noYear');
  const platforms = useSelector(selectPlatforms)
    .filter(({ id }) => game.platformIds.includes(id))
    .slice(0, PLATFORMS_SHOWN)
    .map(({ shortName }) => shortName);

  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={[game.name, year, ...platforms].join(', ')}
      onPress={onPress}
      style={style}
    >
      <Cover game={game} align="bottom" />
      <View style={styles.choice}>
        <Icon
          name={chosen ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={18}
          tone={chosen ? 'accent' : 'muted'}
        />
        <Text
          preset="label"
          tone={chosen ? 'accent' : 'default'}
          maxFontSizeMultiplier={1.3}
          style={styles.year}
        >
          {year}
        </Text>
      </View>
      <Text preset="caption" numberOfLines={4} maxFontSizeMultiplier={1.3}>
        {game.name}
      </Text>
      <Text preset="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {platforms.join(', ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.sm,
    marginBottom: 2,
  },
  year: { flex: 1 },
});
