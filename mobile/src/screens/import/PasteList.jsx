import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Screen, useBottomGap } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { Field } from './Field.jsx';

export function PasteList({ text, problem, onChange, onSubmit, onBack }) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(useBottomGap(), keyboardHeight + space.md);

  return (
    <Screen title={t('transfer.paste.title')} subtitle={t('transfer.paste.hint')} onBack={onBack}>
      <View style={[styles.form, { paddingBottom }]}>
        <Field
          multiline
          autoFocus
          label={t('transfer.paste.label')}
          placeholder={t('transfer.paste.example')}
          value={text}
          onChangeText={onChange}
          style={styles.field}
        />
        {problem}
        <Button
          icon="magnify"
          label={t('transfer.paste.submit')}
          disabled={!text.trim()}
          onPress={onSubmit}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: space.md, paddingTop: space.xs },
  field: { flex: 1, lineHeight: 24, paddingTop: space.md, verticalAlign: 'top' },
});
