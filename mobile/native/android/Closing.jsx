// Widget components are called outside React, so React Compiler must not add hooks to them.
'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { Label } from './Label.jsx';

/** What the widget shows when it has no pair. A tap anywhere opens the app. */
export function Closing({ face: { closing, colors }, style }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: closing.link }}
      accessibilityLabel={closing.action}
      style={{ ...style, justifyContent: 'center' }}
    >
      <Label text={closing.title} size={20} color={colors.text} />
      <Label
        text={closing.caption}
        size={13}
        color={colors.muted}
        lines={2}
        style={styles.caption}
      />
      <Label
        text={closing.action}
        size={15}
        color={colors.onAccent}
        style={{ ...styles.action, backgroundColor: colors.accent }}
      />
    </FlexWidget>
  );
}

const styles = {
  caption: { marginTop: 2, marginBottom: 12, textAlign: 'center' },
  action: { paddingHorizontal: 20, paddingVertical: 9, borderRadius: 20 },
};
