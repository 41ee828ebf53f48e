import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, Cover, Panel, Reveal, Text } from '../../components/index.js';
import { changeSettings } from '../../store/account/record.js';
import { selectSettings, selectTopGame } from '../../store/account/selectors.js';
import { ACCENTS, space } from '../../theme/index.js';
import { Swatch } from './Swatch.jsx';

const FOLLOW_TOP = 'followTop';

function explainFollowing(t, game) {
  if (!game) return t('you.accent.noTop');
  const { name } = game;
  return game.coverColor ? t('you.accent.from', { name }) : t('you.accent.noColour', { name });
}

export function AccentPanel({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { accent } = useSelector(selectSettings);
  const topGame = useSelector(selectTopGame);
  const option = (choice) => ({
    selected: accent === choice,
    onPress: () => accent !== choice && dispatch(changeSettings({ accent: choice })),
  });

  return (
    <Panel style={[styles.panel, style]}>
      <Text role="heading" aria-level={2} preset="subtitle">
        {t('you.accent.title')}
      </Text>
      <View role="radiogroup" aria-label={t('you.accent.title')} style={styles.options}>
        {Object.entries(ACCENTS).map(([choice, color]) => (
          <Swatch
            key={choice}
            color={color}
            label={t(`you.colours.${choice}`)}
            {...option(choice)}
          />
        ))}
        <Chip label={t('you.accent.follow')} style={styles.follow} {...option(FOLLOW_TOP)} />
      </View>
      {accent === FOLLOW_TOP && (
        <Reveal style={styles.source}>
          {topGame && <Cover game={topGame} width={30} />}
          <Text preset="caption" tone="muted" style={styles.explanation}>
            {explainFollowing(t, topGame)}
          </Text>
        </Reveal>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingVertical: space.md },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -5,
  },
  follow: { flexGrow: 1, marginHorizontal: 3 },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  explanation: { flex: 1 },
});
