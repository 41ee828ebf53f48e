import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, Cover, Heading, Text, useColumnWidth } from '../../components/index.js';
import { selectSettings } from '../../store/account/selectors.js';
import { selectPlatforms } from '../../store/catalogue/selectors.js';
import { space } from '../../theme/index.js';

const LONG_NAME = 24;
export const COVER_SHARE = 0.57;

/** The cover, title and facts. The player's own platforms are lit, and come first. */
export function GameHeader({ game }) {
  const { t } = useTranslation();
  const ownedIds = useSelector(selectSettings).platformIds;
  const isOwned = ({ id }) => ownedIds.includes(id);
  const platforms = useSelector(selectPlatforms)
    .filter(({ id }) => game.platformIds.includes(id))
    .sort((a, b) => isOwned(b) - isOwned(a));
  const facts = [
    game.year,
    ...game.genreIds.map((id) => t(`genres.${id}`, { defaultValue: '' })),
    game.rating && t('game.rated', { rating: Math.round(game.rating) }),
  ];

  return (
    <View style={styles.header}>
      <Cover game={game} size="full" align="bottom" width={useColumnWidth() * COVER_SHARE} />
      <Heading center preset={game.name.length > LONG_NAME ? 'figure' : 'heading'}>
        {game.name}
      </Heading>
      <Text tone="muted" center>
        {facts.filter(Boolean).join('\u00a0· ')}
      </Text>
      <View style={styles.platforms}>
        {platforms.map((platform) => (
          <Chip key={platform.id} label={platform.shortName} selected={isOwned(platform)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  platforms: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
