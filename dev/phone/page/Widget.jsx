import { Wreath } from '@laurel/mobile/src/components/index.js';
import { currentPair } from '@laurel/mobile/src/services/glance/widgetQueue.js';

/** Draws the same face as the iOS and Android widgets. */
export function Widget({ face, size, onTap, onOpen }) {
  const { question, pairs, answers, closing, colors } = face;
  const current = currentPair(face);
  const palette = Object.entries(colors).map(([name, color]) => [`--${name}`, color]);
  const answering = ({ choice, spoken }) => ({
    'aria-label': spoken,
    onClick: () => onTap({ duelId: current.duel.id, choice, at: Date.now() }),
  });

  return (
    <section
      className={`widget ${size}`}
      aria-label="Duel widget"
      style={Object.fromEntries(palette)}
    >
      {/* The later pairs are in the page too, so that their covers are there offline. */}
      {pairs.map((pair) => (
        <div key={pair.duel.id} className="pair" hidden={pair !== current}>
          <header>
            <div>
              <b>{question}</b>
              <div className="steps">
                {pairs.map(({ duel }, index) => (
                  <i key={duel.id} data-reached={index <= answers.length} />
                ))}
              </div>
              <small>{pair.progress}</small>
            </div>
            {pair.unplayed && (
              <button className="unplayed" {...answering(pair.unplayed)}>
                {pair.unplayed.label}
                <small>{pair.unplayed.name}</small>
              </button>
            )}
          </header>
          {pair.sides.map((side) => (
            <button key={side.choice} className="side" {...answering(side)}>
              {side.cover ? <img src={side.cover.uri} alt="" /> : <i />}
              <span>{side.name}</span>
            </button>
          ))}
        </div>
      ))}
      {!current && (
        <button className="closing" onClick={() => onOpen(closing.link)}>
          {size === 'large' && <Wreath size={96} color={colors.accent} />}
          <b>{closing.title}</b>
          <small>{closing.caption}</small>
          <span>{closing.action}</span>
        </button>
      )}
    </section>
  );
}
