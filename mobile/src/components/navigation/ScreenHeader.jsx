import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import { IconButton } from '../controls/IconButton.jsx';
import { Heading } from '../text/Heading.jsx';
import { Text } from '../text/Text.jsx';

/** The top of a screen: a way back, its title, its `actions`, and a line under them. */
export function ScreenHeader({ title, subtitle, onBack, backLabel, actions, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, style]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={backLabel ?? t('common.back')}
            onPress={() => onBack()}
            style={styles.back}
          />
        )}
        <View style={onBack ? styles.titleAfterBack : styles.title}>
          {Boolean(title) && <Heading preset={onBack ? 'figure' : 'heading'}>{title}</Heading>}
        </View>
        {actions}
      </View>
      {Boolean(subtitle) && (
        <Text tone="muted" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.sm },
  row: {
    minHeight: layout.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.xs,
  },
  back: { marginLeft: -space.sm },
  titleAfterBack: { flex: 1 },
  // With large text, the actions drop to a line of their own rather than squeeze the title.
  title: { flexGrow: 1, maxWidth: '100%' },
});
