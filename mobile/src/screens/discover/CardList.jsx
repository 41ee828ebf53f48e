import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useListPadding } from '../../components/index.js';
import { motion, space, useTheme } from '../../theme/index.js';
import { Card } from './Card.jsx';
import { LoadingCards } from './LoadingCards.jsx';

const CLOSING_UP = LinearTransition.duration(motion.quick);

/** A deck is short, so every card stays mounted and can glide into the gap that another leaves. */
export function CardList({ cards, onRefresh }) {
  const { colors } = useTheme();
  const padding = useListPadding();
  const scroller = useRef(null);
  // Only a pull shows the spinner: on iOS it pushes the cards down.
  const [isPulled, setIsPulled] = useState(false);
  useScrollToTop(scroller);

  async function pull() {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <ScrollView
      ref={scroller}
      testID="cards"
      contentContainerStyle={[styles.cards, padding]}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceVariant}
        />
      }
    >
      {cards.length === 0 && <LoadingCards />}
      {cards.map((card) => (
        <Animated.View key={card.id} layout={CLOSING_UP}>
          <Card card={card} />
        </Animated.View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
