import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Heading, Screen, SegmentedControl, Text, Wreath } from '../../components/index.js';
import { showAccountFailure } from '../../components/sign-in/showAccountFailure.js';
import { SignInChoices } from '../../components/sign-in/SignInChoices.jsx';
import { useSignInOptions } from '../../components/sign-in/useSignInOptions.js';
import { LANGUAGES } from '../../locales/index.js';
import { useServices } from '../../services/context.js';
import { createSignInApi } from '../../services/signIn.js';
import { chooseLanguage } from '../../store/session/language.js';
import { useSession } from '../../store/session/SessionProvider.jsx';
import { space } from '../../theme/index.js';
import { Showcase } from './Showcase.jsx';

const SHORT_WINDOW = 780;

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const { apiUrl, storage } = useServices();
  const { begin } = useSession();
  const options = useSignInOptions();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const signIn = (proof) => createSignInApi(apiUrl).openSession(proof, i18n.language).then(begin);

  return (
    <Screen scroll>
      <SegmentedControl
        label={t('you.language')}
        options={LANGUAGES}
        value={i18n.language}
        onChange={(locale) => chooseLanguage(storage, locale)}
        style={styles.language}
      />
      <View style={styles.stage}>
        <Showcase games={options.showcase} />
        <View style={[styles.brand, isShort ? styles.inline : styles.stacked]}>
          <Wreath size={isShort ? 52 : 84} />
          <Heading preset="display" center>
            {t('common.appName')}
          </Heading>
        </View>
        <Text tone="muted" center maxFontSizeMultiplier={1.5} style={!isShort && styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      <SignInChoices
        withAnonymous
        options={options}
        onProof={signIn}
        onFailure={showAccountFailure}
        style={!isShort && styles.raised}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  stage: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', justifyContent: 'center' },
  stacked: { marginTop: space.xl, marginBottom: space.sm },
  inline: { flexDirection: 'row', gap: space.sm, marginTop: space.md },
  tagline: { fontSize: 17, lineHeight: 23 },
  raised: { marginBottom: space.xl },
});
