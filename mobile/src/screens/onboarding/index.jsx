import { useTranslation } from 'react-i18next';
import { GamePicker } from '../../components/index.js';
import { useSession } from '../../store/session/SessionProvider.jsx';

/** It takes two games to make a duel. */
const MINIMUM_PICKS = 2;

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { end } = useSession();
  return (
    <GamePicker
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle', { minimum: MINIMUM_PICKS })}
      backLabel={t('onboarding.back')}
      onBack={end}
      source="onboarding"
      minimum={MINIMUM_PICKS}
      labelFor={(count) => t('onboarding.continue', { count })}
      onAdded={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
