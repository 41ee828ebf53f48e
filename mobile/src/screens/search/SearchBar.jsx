import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FloatingBar, Glass, Icon, IconButton, useBottomGap } from '../../components/index.js';
import { fonts, layout, space, useTheme, useTone, withAlpha } from '../../theme/index.js';

/** The field and its close button. They take the tabs' place and ride up with the keyboard. */
export function SearchBar({ value, isBusy, voice, onClear, onClose, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = useTone();
  const placeholderColor = useTone('muted');
  const bottomGap = useBottomGap();
  const isNarrow = useWindowDimensions().width < layout.narrow;
  const [isFocused, setFocused] = useState(false);
  const canClear = value.length > 0 && !voice.isListening;
  const lit = (isFocused || voice.isListening) && { borderColor: withAlpha(colors.primary, 0.6) };

  const microphone = voice.isListening ? (
    <IconButton
      icon="stop"
      tone="onAccent"
      label={t('search.voice.stop')}
      onPress={voice.stop}
      style={{ backgroundColor: colors.primary }}
    />
  ) : (
    <IconButton icon="microphone" label={t('search.voice.start')} onPress={voice.start} />
  );

  return (
    <KeyboardStickyView offset={{ opened: bottomGap - space.sm }} style={styles.dock}>
      <FloatingBar style={styles.bar}>
        <Glass style={[styles.field, lit]}>
          <View aria-hidden style={styles.sign}>
            {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon name="magnify" />}
          </View>
          <TextInput
            role="searchbox"
            aria-label={t('search.field')}
            placeholder={voice.isListening ? t('search.voice.listening') : t('search.field')}
            placeholderTextColor={placeholderColor}
            selectionColor={colors.primary}
            keyboardAppearance="dark"
            enterKeyHint="search"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            maxFontSizeMultiplier={1.5}
            value={value}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...inputProps}
            style={[styles.input, { color }]}
          />
          {canClear && (
            <IconButton
              icon="close-circle"
              size={20}
              tone="muted"
              label={t('search.clear')}
              onPress={onClear}
            />
          )}
          {!(canClear && isNarrow) && microphone}
        </Glass>
        <Glass>
          <IconButton
            icon="close"
            label={t('search.close')}
            onPress={onClose}
            style={!isNarrow && styles.close}
          />
        </Glass>
      </FloatingBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: { position: 'relative' },
  field: {
    flex: 1,
    height: layout.bar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  sign: { width: 40, alignItems: 'center' },
  // The pill's border shows the focus, in place of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  close: { width: layout.bar - 2, height: layout.bar - 2 },
});
