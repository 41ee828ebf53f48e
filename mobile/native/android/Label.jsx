// Widget components are called outside React, so React Compiler must not add hooks to them.
'use no memo';

import { TextWidget } from 'react-native-android-widget';
import { fonts } from '../../src/theme/tokens.js';

/** The widget's text. Its room is fixed, so it keeps its size whatever the system's setting. */
export function Label({ text, size, color, lines = 1, style }) {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: fonts.semibold, fontSize: size, color, ...style }}
    />
  );
}
