// Widget components are called outside React, so React Compiler must not add hooks to them.
'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { answering } from './answering.js';
import { Label } from './Label.jsx';

/** The question, how far the player has got, and "Haven't played" when a game is new. */
export function Heading({ face: { question, colors }, pair: { duel, progress, unplayed }, style }) {
  return (
    <FlexWidget style={style}>
      <FlexWidget style={{ flex: 1 }}>
        <Label text={question} size={17} color={colors.accent} lines={2} />
        <Label text={progress} size={12} color={colors.muted} />
      </FlexWidget>
      {unplayed && (
        <FlexWidget
          {...answering(duel, unplayed)}
          style={{ ...styles.unplayed, backgroundColor: colors.track }}
        >
          <Label text={unplayed.label} size={12} color={colors.text} />
          <Label text={unplayed.name} size={11} color={colors.muted} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  unplayed: {
    width: 104,
    height: 48,
    paddingHorizontal: 6,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
};
