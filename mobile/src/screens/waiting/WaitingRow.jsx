import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Cover,
  IconButton,
  Panel,
  SwipeToRemove,
  Text,
  Touchable,
  useGameFacts,
} from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { record } from '../../store/account/record.js';
import { selectPosition } from '../../store/account/selectors.js';
import { layout, space, useHasLargeText } from '../../theme/index.js';

const COVER_WIDTH = 72;

export function WaitingRow({ row: { game, gameId, addedAt }, style }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const position = useSelector((state) => selectPosition(state, gameId));
  const facts = useGameFacts(game);
  const { name } = game;
  // The buttons lie over the summary's margins, since a button cannot hold another.
  const marginBottom = layout.touch * (useHasLargeText() ? 1.5 : 1);

  function remove() {
    dispatch(record({ type: 'unwait', gameId }));
    const putBack = () => dispatch(record({ type: 'wait', gameIds: [gameId], since: addedAt }));
    showToast({
      message: t('waiting.removed', { name }),
      action: { label: t('common.undo'), onPress: putBack },
    });
  }

  return (
    <SwipeToRemove itemKey={gameId} label={t('common.remove')} onRemove={remove} style={style}>
      <Panel testID="waiting-row" role="group" aria-label={name} style={styles.panel}>
        <Touchable onPress={() => navigate('Game', { gameId })} style={styles.summary}>
          <Cover game={game} width={COVER_WIDTH} />
          <View style={[styles.words, { marginBottom }]}>
            <Text
              testID="game-name"
              preset="subtitle"
              numberOfLines={5}
              maxFontSizeMultiplier={1.5}
            >
              {name}
            </Text>
            <Text preset="caption" maxFontSizeMultiplier={1.5} tone="muted">
              {facts}
            </Text>
            {position !== undefined && (
              <Text preset="caption" maxFontSizeMultiplier={1.5} tone="accent">
                {t('waiting.ranked', { position })}
              </Text>
            )}
          </View>
        </Touchable>
        <Button
          compact
          kind="quiet"
          icon="check"
          label={t('common.playedIt')}
          onPress={() => navigate('Series', { gameId, source: 'waiting' })}
          style={styles.played}
        />
        <IconButton
          icon="close"
          size={20}
          tone="muted"
          label={t('waiting.remove', { name })}
          onPress={remove}
          style={styles.remove}
        />
      </Panel>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: {
    flex: 1,
    alignSelf: 'flex-start',
    gap: 2,
    marginRight: layout.touch - space.md,
  },
  played: {
    position: 'absolute',
    left: COVER_WIDTH + 2 * space.md,
    bottom: space.sm,
    maxWidth: '64%',
  },
  remove: { position: 'absolute', top: 2, right: 2 },
});
