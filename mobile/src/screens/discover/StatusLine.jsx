import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, Notice, Text } from '../../components/index.js';
import { selectSettings } from '../../store/account/selectors.js';
import { layout, space } from '../../theme/index.js';
import { Countdown } from './Countdown.jsx';
import { PROBLEM_LOOKS } from './problems.js';

const NOTICE_HEIGHT = 48;

/** The line above the cards. A notice takes its place, so the cards don't move under a thumb. */
export function StatusLine({ problem, retryAt, style }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasPlatforms = useSelector((state) => selectSettings(state).platformIds.length > 0);
  const countdown = problem !== 'offline' && retryAt !== null && (
    <Countdown
      maxFontSizeMultiplier={1.5}
      until={retryAt}
      format={(seconds) => t('discover.seconds', { seconds })}
    />
  );

  return (
    <View style={[styles.line, style]}>
      {problem ? (
        <Notice
          {...PROBLEM_LOOKS[problem]}
          message={t(`discover.notices.${problem}`)}
          trailing={countdown}
          style={styles.words}
        />
      ) : (
        <>
          <Text tone="muted" maxFontSizeMultiplier={1.5} style={styles.words}>
            {t('discover.subtitle')}
          </Text>
          <Chip
            icon="tune-variant"
            label={t(hasPlatforms ? 'platforms.mine' : 'discover.anyPlatform')}
            onPress={() => navigate('Platforms')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: NOTICE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: layout.gutter,
    marginBottom: space.sm,
  },
  words: { flex: 1 },
});
