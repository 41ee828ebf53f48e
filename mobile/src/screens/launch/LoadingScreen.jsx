import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { useSession } from '../../store/session/SessionProvider.jsx';
import { selectSyncFailure } from '../../store/status.js';
import { syncWanted } from '../../store/sync/loop.js';
import { useTheme } from '../../theme/index.js';

/** Shown until an account that this phone has no copy of has arrived from the server. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { session, end } = useSession();
  const hasFailed = useSelector(selectSyncFailure) !== null;

  return (
    <Screen scroll>
      {hasFailed ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t('app.unreachable.title')}
          message={t('app.unreachable.message')}
        >
          <Button label={t('common.retry')} onPress={() => dispatch(syncWanted())} />
          {/* An anonymous account cannot be signed in to again. */}
          {session.provider !== 'anonymous' && (
            <Button
              kind="quiet"
              label={t('app.backToSignIn')}
              onPress={() => end({ keepOutbox: true })}
            />
          )}
        </EmptyState>
      ) : (
        <EmptyState title={t('app.loading')}>
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
        </EmptyState>
      )}
    </Screen>
  );
}
