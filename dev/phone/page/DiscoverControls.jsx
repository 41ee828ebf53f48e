import axios from 'axios';
import { useEffect, useState } from 'react';
import { Choices } from './Choices.jsx';

const MODES = [
  ['real', 'Real'],
  ['canned', 'Canned'],
  ['429', 'Busy 429'],
  ['503', 'Busy 503'],
  ['stall', 'Stall'],
];
const UNREACHABLE = 'unreachable';

const modeOf = (request) =>
  request.then(
    ({ data }) => data.mode,
    () => UNREACHABLE,
  );

export function DiscoverControls({ apiUrl }) {
  const url = `${apiUrl}/dev/discover`;
  const [mode, setMode] = useState(null);
  useEffect(() => {
    modeOf(axios.get(url)).then(setMode);
  }, [url]);

  return (
    <section>
      <h2>Discover</h2>
      <p>
        {mode === UNREACHABLE
          ? 'The server did not answer. Is npm run dev still running?'
          : 'Choose how the server replies, then refresh Discover in the app.'}
      </p>
      <Choices
        label="Discover’s reply"
        options={MODES}
        value={mode}
        onChange={(next) => modeOf(axios.put(url, { mode: next })).then(setMode)}
      />
    </section>
  );
}
