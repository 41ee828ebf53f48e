import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet, Text } from '../../components/index.js';
import { SignInChoices } from '../../components/sign-in/SignInChoices.jsx';
import { useSignInOptions } from '../../components/sign-in/useSignInOptions.js';
import { space } from '../../theme/index.js';

/** Picks the account to link or to switch to. */
export function ProviderSheet({ flow }) {
  const { t } = useTranslation();
  const options = useSignInOptions();
  const isSwitch = flow.step.name === 'switch';

  return (
    <Sheet
      visible
      title={isSwitch ? t('you.switch.title') : t('you.link.title')}
      caption={isSwitch ? t('you.switch.caption') : t('you.link.caption')}
      onClose={flow.cancel}
    >
      {isSwitch || options.providers.length > 0 ? (
        <SignInChoices
          options={options}
          withAnonymous={isSwitch}
          onProof={isSwitch ? flow.switchTo : flow.link}
          onFailure={flow.fail}
          style={styles.choices}
        />
      ) : (
        <Text>{t('you.link.noProviders')}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: space.sm },
});
