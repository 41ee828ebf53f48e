import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hideToast } from '../../services/toast.js';
import { Button } from '../controls/Button.jsx';
import { ProviderButton } from './ProviderButton.jsx';

/**
 * A button for each way in. Cancelling at a provider calls neither handler.
 * @param {object} props
 * @param {object} props.options From `useSignInOptions`.
 * @param {(proof: ?object) => Promise<void>} props.onProof Gets null for the anonymous choice.
 */
export function SignInChoices({ options, withAnonymous, onProof, onFailure, style }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const stateOf = (choice) => ({
    busy: chosen === choice,
    disabled: chosen !== null && chosen !== choice,
  });

  async function run(choice, work) {
    hideToast();
    setChosen(choice);
    await work().catch(onFailure);
    setChosen(null);
  }

  const goAnonymous = () => run('anonymous', () => onProof(null));
  const goTo = (provider, makeTrip) =>
    run(provider, async () => {
      await options.requireServer();
      const proof = await makeTrip();
      if (proof) await onProof(proof);
    });
  const anonymousState = stateOf('anonymous');

  return (
    <View style={[styles.choices, style]}>
      {options.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          onChoose={(makeTrip) => goTo(provider, makeTrip)}
          {...stateOf(provider)}
        />
      ))}
      {withAnonymous && (
        <Button label={t('signIn.anonymously')} onPress={goAnonymous} {...anonymousState} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 10 },
});
