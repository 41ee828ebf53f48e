import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const LIGHTS = [
  { role: 'glow', cx: 12, cy: 0, r: 105 },
  { role: 'sideGlow', cx: 108, cy: 132, r: 75 },
];

/** The dark ground, lit from a corner and a side in the given theme colours. */
export function Glow({ colors }) {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {LIGHTS.map(({ role, ...circle }) => (
          <RadialGradient key={role} id={id + role} gradientUnits="userSpaceOnUse" {...circle}>
            <Stop offset={0} stopColor={colors[role]} />
            <Stop offset={0.5} stopColor={colors[role]} stopOpacity={0.42} />
            <Stop offset={1} stopColor={colors[role]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={100} height={200} fill={colors.background} />
      {LIGHTS.map(({ role }) => (
        <Rect key={role} width={100} height={200} fill={`url(#${id}${role})`} />
      ))}
    </Svg>
  );
}
