import { useTranslation } from 'react-i18next';
import { PROVIDER_NAMES } from '../../services/signIn.js';
import { Button } from '../controls/Button.jsx';
import { useProviderTrip } from './useProviderTrip.js';

/** `onChoose` receives the function that makes the trip to this provider. */
export function ProviderButton({ provider, onChoose, ...buttonProps }) {
  const { t } = useTranslation();
  const makeTrip = useProviderTrip(provider);
  return (
    <Button
      {...buttonProps}
      kind="quiet"
      icon={provider}
      label={t('signIn.continueWith', { provider: PROVIDER_NAMES[provider] })}
      onPress={() => onChoose(makeTrip)}
    />
  );
}
