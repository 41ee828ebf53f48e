import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Cover,
  IconButton,
  Panel,
  Reveal,
  SwipeToRemove,
  Text,
  Touchable,
  useGameFacts,
} from '../../components/index.js';
import { layout, space, useHasLargeText } from '../../theme/index.js';
import { Reason } from './Reason.jsx';
import { useCardActions } from './useCardActions.js';

export const COVER_WIDTH = 96;
const LARGE_TEXT_COVER_WIDTH = 56;
const ROOM_FOR_ICONS = 375;

export const Card = memo(function Card({ card, style }) {
  const { t } = useTranslation();
  const { game, because } = card;
  const facts = useGameFacts(game);
  const { open, place, keep, dismiss } = useCardActions(card);
  const isNarrow = useWindowDimensions().width < ROOM_FOR_ICONS;
  const coverWidth = useHasLargeText() ? LARGE_TEXT_COVER_WIDTH : COVER_WIDTH;

  return (
    <Reveal testID="card" role="group" aria-label={game.name} style={style}>
      <SwipeToRemove
        itemKey={card.id}
        icon="eye-off-outline"
        label={t('discover.dismiss')}
        onRemove={dismiss}
      >
        <Panel style={styles.card}>
          <Touchable onPress={open} style={styles.summary}>
            <Cover game={game} width={coverWidth} />
            <View style={styles.words}>
              <Text
                testID="game-name"
                preset="title"
                numberOfLines={5}
                maxFontSizeMultiplier={1.5}
                style={styles.name}
              >
                {game.name}
              </Text>
              <Text preset="caption" tone="muted" maxFontSizeMultiplier={1.5}>
                {facts}
              </Text>
              <Reason because={because} style={styles.reason} />
            </View>
          </Touchable>
          <View style={styles.answers}>
            <Button
              kind="quiet"
              compact={isNarrow}
              icon={isNarrow ? undefined : 'bookmark-outline'}
              label={t('discover.keep')}
              onPress={keep}
              style={styles.answer}
            />
            <Button
              compact={isNarrow}
              icon={isNarrow ? undefined : 'check'}
              label={t('common.playedIt')}
              onPress={place}
              style={styles.answer}
            />
          </View>
          <IconButton
            icon="close"
            size={20}
            label={t('discover.dismissGame', { name: game.name })}
            onPress={dismiss}
            style={styles.dismiss}
          />
        </Panel>
      </SwipeToRemove>
    </Reveal>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
  name: { marginRight: layout.touch - space.md },
  reason: { marginTop: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
  dismiss: { position: 'absolute', top: 2, right: 2 },
});
