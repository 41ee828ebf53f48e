import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Icon, Notice, Panel, Text } from '../../components/index.js';
import { useServices } from '../../services/context.js';
import { exportFile } from '../../store/transfer/exportFile.js';
import { space } from '../../theme/index.js';

/** One kind of file: what it holds, and the button that hands it to the share sheet. */
export function ExportCard({ format, icon, kind }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const [{ isBusy, failure }, setState] = useState({});

  async function share() {
    setState({ isBusy: true });
    try {
      const file = await dispatch(exportFile(format));
      if (navigation.isFocused()) await sharing.share(file);
      setState({});
    } catch (error) {
      setState({ failure: error });
    }
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} tone="accent" />
        <Text role="heading" aria-level={2} preset="title" style={styles.title}>
          {t(`transfer.export.${format}.title`)}
        </Text>
      </View>
      <Text tone="muted">{t(`transfer.export.${format}.message`)}</Text>
      {failure && (
        <Notice
          kind="error"
          message={t([`transfer.failed.${failure.kind}`, 'transfer.failed.server'])}
        />
      )}
      <Button
        kind={kind}
        icon="share-variant"
        label={t(`transfer.export.${format}.share`)}
        busy={isBusy}
        onPress={share}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  button: { marginTop: space.xs },
});
