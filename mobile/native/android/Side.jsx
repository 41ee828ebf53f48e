// Widget components are called outside React, so React Compiler must not add hooks to them.
'use no memo';

import { FlexWidget, ImageWidget } from 'react-native-android-widget';
import { answering } from './answering.js';
import { Label } from './Label.jsx';

const TITLE_HEIGHT = 36;
const SLOT_RATIO = 3 / 4;

/** One game: its whole cover, as large as fits, over its title. */
export function Side({ duel, side, colors, width, height }) {
  // The library stretches a picture to the size given, so that size must have the cover's shape.
  const ratio = side.cover?.ratio ?? SLOT_RATIO;
  const slotHeight = Math.floor(Math.min(height - TITLE_HEIGHT, width / SLOT_RATIO));
  const coverHeight = Math.min(slotHeight, width / ratio);
  const size = { width: Math.round(coverHeight * ratio), height: Math.round(coverHeight) };

  return (
    <FlexWidget {...answering(duel, side)} style={{ width, alignItems: 'center' }}>
      <FlexWidget style={{ height: slotHeight, justifyContent: 'flex-end' }}>
        {side.cover ? (
          <ImageWidget image={side.cover.uri} imageWidth={size.width} imageHeight={size.height} />
        ) : (
          <FlexWidget style={{ ...size, backgroundColor: colors.track }} />
        )}
      </FlexWidget>
      <Label
        text={side.name}
        size={12}
        color={colors.text}
        lines={2}
        style={{ width, height: TITLE_HEIGHT, paddingTop: 4, textAlign: 'center' }}
      />
    </FlexWidget>
  );
}
