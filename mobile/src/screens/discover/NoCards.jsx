import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, useAnnouncement } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { Countdown } from './Countdown.jsx';
import { PROBLEM_LOOKS } from './problems.js';

/** Why there are no cards, and what to do about it. */
export function NoCards({ problem, retryAt, isLoading, onRetry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const cause = problem ?? 'none';
  const title = t(`discover.titles.${cause}`);
  const duel = { icon: 'sword-cross', label: t('discover.duel'), onPress: () => navigate('Duel') };
  useAnnouncement(title);

  return (
    <EmptyState
      icon={PROBLEM_LOOKS[problem]?.icon ?? 'compass'}
      title={title}
      message={t(`discover.messages.${cause}`)}
    >
      <Button {...duel} />
      {problem ? (
        <Button
          kind="quiet"
          icon="refresh"
          label={t('common.retry')}
          busy={isLoading}
          onPress={onRetry}
        />
      ) : (
        <Button
          kind="quiet"
          icon="tune-variant"
          label={t('discover.platforms')}
          onPress={() => navigate('Platforms')}
        />
      )}
      <View style={styles.countdown}>
        {problem === 'busy' && retryAt !== null && (
          <Countdown
            center
            until={retryAt}
            format={(seconds) => t('discover.retryingIn', { seconds })}
          />
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: space.xl, justifyContent: 'flex-end' },
});
