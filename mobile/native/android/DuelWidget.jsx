// Widget components are called outside React, so React Compiler must not add hooks to them.
'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { currentPair } from '../../src/services/glance/widgetQueue.js';
import { Closing } from './Closing.jsx';
import { Heading } from './Heading.jsx';
import { Side } from './Side.jsx';

const PADDING = 12;
const GAP = 8;
const HEADING = { width: 104 + GAP, height: 48 + GAP };
const TALL_FROM = 200;

/** The Android widget. The heading goes above the covers when it is tall, and else beside them. */
export function DuelWidget({ face, width, height }) {
  const { colors } = face;
  const pair = currentPair(face);
  const frame = {
    width: 'match_parent',
    height: 'match_parent',
    padding: PADDING,
    borderRadius: 24,
    alignItems: 'center',
    backgroundGradient: { from: colors.glow, to: colors.ground, orientation: 'TL_BR' },
  };
  if (!pair) return <Closing face={face} style={frame} />;

  const tall = height >= TALL_FROM;
  const sideWidth = Math.floor((width - 2 * PADDING - GAP - (tall ? 0 : HEADING.width)) / 2);
  const sideHeight = height - 2 * PADDING - (tall ? HEADING.height : 0);
  return (
    <FlexWidget style={{ ...frame, flexDirection: tall ? 'column' : 'row' }}>
      <Heading face={face} pair={pair} style={tall ? styles.above : styles.beside} />
      <FlexWidget style={styles.sides}>
        {pair.sides.map((side) => (
          <Side
            key={side.choice}
            duel={pair.duel}
            side={side}
            colors={colors}
            width={sideWidth}
            height={sideHeight}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  above: { width: 'match_parent', height: HEADING.height, flexDirection: 'row' },
  beside: { width: HEADING.width, height: 'match_parent' },
  sides: { flex: 1, flexDirection: 'row', alignItems: 'center', flexGap: GAP },
};
