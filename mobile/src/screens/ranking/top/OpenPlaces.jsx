import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/index.js';
import { space } from '../../../theme/index.js';

/** Closes the wall with an invitation to add games. */
export function OpenPlaces({ count, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.invitation, style]}>
      <Text tone="muted" center>
        {count > 0 ? t('top.open', { count }) : t('top.full')}
      </Text>
      <Button
        kind="quiet"
        icon="plus"
        label={t('common.addMore')}
        onPress={() => navigation.navigate('AddMore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: space.md, paddingTop: space.sm },
});
