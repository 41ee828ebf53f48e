import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, useTheme } from '../../theme/index.js';
import { Backdrop } from '../surfaces/Backdrop.jsx';
import { FloatingBar } from './FloatingBar.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';
import { useBarClearance, useBottomGap } from './useBarClearance.js';

/**
 * Every screen's frame: the glow, safe areas, a centred column and the header.
 * @param {object} props Those of `ScreenHeader`, and:
 * @param {import('react').ReactNode} [props.header] A custom header, which does not scroll.
 * @param {boolean} [props.scroll] Scrolls the children, spaced out and clear of the bars.
 * @param {boolean} [props.flush] No gutters, for a list that pads itself with `useListPadding`.
 * @param {import('react').ReactNode} [props.footer] One row of controls, in a `FloatingBar`.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  backLabel,
  actions,
  header,
  scroll,
  flush,
  footer,
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const barClearance = useBarClearance();
  const bottomGap = useBottomGap();
  const paddingBottom = isTab || footer ? barClearance : bottomGap;
  const gutters = !flush && styles.gutters;

  return (
    <View
      role="main"
      {...viewProps}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Backdrop />
      <View style={[styles.column, { paddingTop: Math.max(insets.top + space.sm, space.xl) }]}>
        {Boolean(title || onBack || actions) && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={onBack}
            backLabel={backLabel}
            actions={actions}
            style={styles.gutters}
          />
        )}
        {header && <View style={[styles.gutters, styles.header]}>{header}</View>}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrolled, gutters, { paddingBottom }, style]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, gutters, style]}>{children}</View>
        )}
      </View>
      {footer && (
        <FloatingBar>
          <View style={styles.footer}>{footer}</View>
        </FloatingBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: layout.column, alignSelf: 'center' },
  gutters: { paddingHorizontal: layout.gutter },
  header: { paddingBottom: space.md },
  scrolled: { flexGrow: 1, gap: space.md },
  body: { flex: 1 },
  footer: { flex: 1, paddingHorizontal: space.xs },
});
