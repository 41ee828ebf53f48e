import { useCallback, useEffect, useRef, useState } from 'react';
import { captureRef } from 'react-native-view-shot';

const CAPTURE = { format: 'jpg', quality: 0.92, result: 'base64' };
/** A phone reports a cover as loaded a few frames before it has drawn it. */
const DRAWING_MS = 200;

/** Captures the `Poster` that holds `posterRef`, once each of its covers has loaded or failed. */
export function usePosterPicture(rows) {
  const posterRef = useRef(null);
  const [ratios, setRatios] = useState({});
  const [outcome, setOutcome] = useState({ base64: null, hasFailed: false });
  const onCoverSettled = useCallback(
    (gameId, ratio) =>
      setRatios((known) => (known[gameId] ? known : { ...known, [gameId]: ratio })),
    [],
  );

  const awaited = rows.filter(({ game }) => game.coverImageId && !(game.id in ratios)).length;
  const missing = Object.values(ratios).filter((ratio) => ratio === null).length;

  useEffect(() => {
    if (awaited > 0) return undefined;
    const timer = setTimeout(async () => {
      try {
        setOutcome({ base64: await captureRef(posterRef, CAPTURE), hasFailed: false });
      } catch {
        setOutcome({ base64: null, hasFailed: true });
      }
    }, DRAWING_MS);
    return () => clearTimeout(timer);
    // A missing cover comes back with the connection, and the picture is then taken again.
  }, [awaited, missing]);

  return { posterRef, ratios, onCoverSettled, awaited, missing, ...outcome };
}
