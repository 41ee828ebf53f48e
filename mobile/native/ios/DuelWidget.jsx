import { Button, Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The iOS widget. It is compiled to a string and run in the widget's own process, where only the
 * SwiftUI names above exist. So its parts are inside it, and it avoids syntax that Babel would turn
 * into a call to a helper, such as spreading.
 * @param {import('../../src/services/glance/widgetFace.js').Face} face
 */
export function DuelWidget(face, environment) {
  'widget';
  // iOS draws its placeholder with no props.
  if (!face.colors) return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  const { colors, closing, answers, replaced } = face;
  // A tap runs with the latest props, but with the date of the timeline entry that was drawn.
  // That date passes through a floating-point number of seconds, and can lose a millisecond.
  const isLateTap = replaced && environment.date < replaced.at - 1;
  const pair = isLateTap ? replaced.pair : face.pairs[answers.length];
  const large = environment.widgetFamily === 'systemLarge';
  const fill = (alignment) => frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
  const backdrop = containerBackground(
    {
      type: 'linearGradient',
      colors: [colors.glow, colors.ground],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0.7, y: 1 },
    },
    'widget',
  );
  const type = (size, weight, color, lines) => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(color),
    minimumScaleFactor(0.8),
    lines || lineLimit(2),
  ];

  // The duel is part of the target, so a second tap on a pair that has gone finds no button.
  const button = ({ choice, spoken }, content) => (
    <Button
      key={choice}
      target={pair.duel.id + choice}
      modifiers={[buttonStyle('plain'), accessibilityLabel(spoken)]}
      onPress={() => {
        const answer = Object.assign({ choice, at: Date.now() }, pair.duel);
        if (isLateTap) return { lateAnswer: face.lateAnswer || answer };
        return { answers: answers.concat(answer) };
      }}
    >
      {content}
    </Button>
  );

  if (!pair) {
    const pill = [
      padding({ horizontal: 18, vertical: 8 }),
      background(colors.accent),
      clipShape('capsule'),
    ];
    const size = large ? 44 : 24;
    return (
      <VStack
        spacing={large ? 16 : 8}
        modifiers={[padding({ all: 14 }), fill('center'), backdrop, widgetURL(closing.link)]}
      >
        <HStack spacing={6}>
          <Image systemName="laurel.leading" size={size} color={colors.accent} />
          <Text modifiers={type(large ? 24 : 18, 'bold', colors.text)}>{closing.title}</Text>
          <Image systemName="laurel.trailing" size={size} color={colors.accent} />
        </HStack>
        <Text
          modifiers={type(13, 'regular', colors.muted).concat(multilineTextAlignment('center'))}
        >
          {closing.caption}
        </Text>
        <Text modifiers={type(15, 'semibold', colors.onAccent).concat(pill)}>{closing.action}</Text>
      </VStack>
    );
  }

  const whole = [
    resizable(),
    widgetAccentedRenderingMode('fullColor'),
    aspectRatio({ contentMode: 'fit' }),
    fill('bottom'),
  ];
  const title = type(
    large ? 14 : 11,
    'semibold',
    colors.text,
    lineLimit(2, { reservesSpace: true }),
  ).concat(multilineTextAlignment('center'));
  const sides = pair.sides.map((side) =>
    button(
      side,
      <VStack spacing={4}>
        {side.cover ? (
          <Image uiImage={side.cover.uri} modifiers={whole} />
        ) : (
          <Image
            systemName="gamecontroller.fill"
            color={colors.muted}
            modifiers={[fill('center'), background(colors.track)]}
          />
        )}
        <Text modifiers={title}>{side.name}</Text>
      </VStack>,
    ),
  );

  const heading = (
    <VStack alignment="leading" spacing={6}>
      <Text modifiers={type(large ? 22 : 17, 'bold', colors.accent)}>{face.question}</Text>
      <HStack spacing={3} modifiers={[accessibilityHidden(true)]}>
        {face.pairs.map(({ duel }, index) => (
          <Capsule
            key={duel.id}
            modifiers={[
              frame({ width: 14, height: 4 }),
              foregroundStyle(index <= answers.length ? colors.accent : colors.track),
            ]}
          />
        ))}
      </HStack>
      <Text modifiers={type(12, 'regular', colors.muted)}>{pair.progress}</Text>
    </VStack>
  );

  const unplayed =
    pair.unplayed &&
    button(
      pair.unplayed,
      <VStack
        modifiers={[
          padding({ horizontal: 6 }),
          frame({ width: large ? 140 : 104, height: 44 }),
          background(colors.track),
          clipShape('roundedRectangle', 12),
        ]}
      >
        <Text modifiers={type(12, 'semibold', colors.text, lineLimit(1))}>
          {pair.unplayed.label}
        </Text>
        <Text modifiers={type(11, 'regular', colors.muted, lineLimit(1))}>
          {pair.unplayed.name}
        </Text>
      </VStack>,
    );

  return large ? (
    <VStack spacing={12} modifiers={[padding({ all: 16 }), backdrop]}>
      <HStack alignment="top">
        {heading}
        <Spacer />
        {unplayed}
      </HStack>
      <HStack spacing={12}>{sides}</HStack>
    </VStack>
  ) : (
    <HStack spacing={8} modifiers={[padding({ horizontal: 14, vertical: 12 }), backdrop]}>
      <VStack alignment="leading" modifiers={[frame({ width: 104, alignment: 'leading' })]}>
        {heading}
        <Spacer minLength={0} />
        {unplayed}
      </VStack>
      {sides}
    </HStack>
  );
}
