import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Panel, Screen, SectionTitle, Text, Wreath } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { Fact } from './Fact.jsx';

const IGDB_URL = 'https://www.igdb.com';

const PRIVACY_ICONS = {
  kept: 'podium-gold',
  identity: 'account',
  tracking: 'eye-off-outline',
  voice: 'microphone',
  leaving: 'trash-can-outline',
};

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('you.about.title')} onBack={navigation.goBack}>
      <View style={styles.mark}>
        <Wreath size={84} />
        <Text preset="heading">{t('common.appName')}</Text>
        <Text tone="muted">
          {t('you.about.version', { version: Constants.expoConfig.version })}
        </Text>
      </View>

      <SectionTitle>{t('you.about.privacy')}</SectionTitle>
      <Panel style={styles.facts}>
        {Object.entries(PRIVACY_ICONS).map(([topic, icon]) => (
          <Fact
            key={topic}
            icon={icon}
            title={t(`you.privacy.${topic}.title`)}
            message={t(`you.privacy.${topic}.message`)}
          />
        ))}
      </Panel>

      <SectionTitle>{t('you.about.credits')}</SectionTitle>
      <Panel flush>
        <ListRow
          role="link"
          icon="open-in-new"
          label={t('you.about.igdb')}
          caption={t('you.about.covers')}
          onPress={() => openBrowserAsync(IGDB_URL)}
        />
      </Panel>
      <Text preset="caption" tone="muted" center>
        {t('you.about.typeAndIcons')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingTop: space.sm },
  facts: { gap: space.lg },
});
