import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Cover, Panel, Text } from '../../components/index.js';
import { selectGame } from '../../store/catalogue/selectors.js';
import { radius, space } from '../../theme/index.js';
import { Verdict } from './Verdict.jsx';

/** The compact form of `OutcomeRow`: two fit side by side in a short window. */
export function OutcomeTile({ result }) {
  const { t } = useTranslation();
  const game = useSelector((state) => selectGame(state, result.gameId));
  return (
    <Panel flush lit={result.won} testID="outcome-tile" style={styles.tile}>
      <Cover game={game} width={30} label={game.name} />
      <View style={styles.details}>
        <Text preset="label" tone={result.won ? 'accent' : 'default'} maxFontSizeMultiplier={1.3}>
          {t('common.position', { position: result.to })}
        </Text>
        <Verdict {...result} isCompact />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
