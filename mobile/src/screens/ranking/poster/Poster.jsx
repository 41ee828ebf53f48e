import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wreath } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { inLines, PODIUM_STEPS } from '../top/places.js';
import { LINE_LENGTHS, pixels, POSTER_MARGIN, POSTER_SIZES, POSTER_WIDTH } from './measures.js';
import { PosterLight } from './PosterLight.jsx';
import { PosterPlace } from './PosterPlace.jsx';
import { PosterText } from './PosterText.jsx';

const INNER_WIDTH = POSTER_WIDTH - 2 * POSTER_MARGIN;
/** The part of a line that goes to the gaps between its covers. */
const GAPS_WIDTH = 140;

/** The picture that is shared. `ratios` holds the shape of each cover that has loaded, by game. */
export function Poster({ ref, rows, duelCount, ratios, onCoverSettled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [date] = useState(() => new Date());
  const count = rows.length;
  const [first, second, third] = rows;
  const lengths = LINE_LENGTHS[POSTER_SIZES.find((size) => size >= count)];

  const place = (row, width, style) =>
    row && (
      <PosterPlace
        key={row.gameId}
        row={row}
        width={width}
        ratio={ratios[row.gameId]}
        onSettled={onCoverSettled}
        style={style}
      />
    );

  return (
    // Android drops a view that only lays others out, which would leave nothing to capture.
    <View
      ref={ref}
      collapsable={false}
      style={[styles.poster, { backgroundColor: colors.background }]}
    >
      <PosterLight />
      <View>
        <PosterText size={150} weight="bold" tone="accent" center>
          {t('top.poster.title', { count })}
        </PosterText>
        <PosterText size={46} center>
          {t('top.poster.subtitle', { count })}
        </PosterText>
      </View>
      <View style={[styles.line, styles.podium]}>
        {place(second, 366, styles.second)}
        {place(first, 476)}
        {place(third, 366, styles.third)}
      </View>
      {inLines(rows.slice(PODIUM_STEPS), lengths).map((line, index) => {
        const length = lengths[index] ?? lengths.at(-1);
        return (
          <View key={index} style={[styles.line, { gap: pixels(GAPS_WIDTH / (length - 1)) }]}>
            {line.map((row) => place(row, (INNER_WIDTH - GAPS_WIDTH) / length))}
          </View>
        );
      })}
      <View style={[styles.footer, { borderColor: colors.border }]}>
        <Wreath size={pixels(84)} />
        <PosterText size={54} weight="bold" tone="accent" style={styles.brand}>
          {t('common.appName')}
        </PosterText>
        <View style={styles.facts}>
          {duelCount > 0 && (
            <PosterText size={30} weight="semibold">
              {t('top.poster.duels', { count: duelCount })}
            </PosterText>
          )}
          <PosterText size={28} tone="muted">
            {t('top.poster.date', { date })}
          </PosterText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: pixels(POSTER_WIDTH),
    gap: pixels(32),
    paddingHorizontal: pixels(POSTER_MARGIN),
    paddingVertical: pixels(56),
  },
  line: { flexDirection: 'row', justifyContent: 'center' },
  podium: { gap: pixels(36), marginTop: pixels(36), marginBottom: pixels(16) },
  second: { marginTop: pixels(170) },
  third: { marginTop: pixels(200) },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: pixels(16),
    marginTop: pixels(24),
    paddingTop: pixels(36),
    borderTopWidth: pixels(2),
  },
  brand: { flex: 1 },
  facts: { alignItems: 'flex-end' },
});
