import { linkTo } from '@laurel/mobile/src/services/glance/links.js';
import { useState } from 'react';

/** Stands in for Siri and Android's assistant, which open the same links. */
export function VoiceControls({ games, onOpen }) {
  const [name, setName] = useState('');

  return (
    <section>
      <h2>Shortcuts and voice</h2>
      <p>
        Type a name as you would say it. Games that the assistant knows from the collection:{' '}
        {games.length}.
      </p>
      <input
        className="pill"
        aria-label="Spoken name"
        placeholder={games[0]?.name.toLowerCase() ?? 'ocarina of time'}
        value={name}
        onChange={({ target }) => setName(target.value)}
      />
      <div className="row">
        <button className="pill" onClick={() => onOpen(linkTo.ranking())}>
          Open my ranking
        </button>
        <button className="pill" disabled={!name} onClick={() => onOpen(linkTo.gameNamed(name))}>
          Open this game
        </button>
        <button className="pill" disabled={!name} onClick={() => onOpen(linkTo.search(name))}>
          Search for it
        </button>
      </div>
    </section>
  );
}
