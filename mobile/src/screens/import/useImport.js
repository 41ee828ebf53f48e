import { LIMITS } from '@laurel/rules';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/context.js';
import { findLibrary } from '../../store/transfer/findLibrary.js';
import { importGames } from '../../store/transfer/importPlan.js';

const START = { stage: 'start' };

/** A row stays in the group it arrived in, so that nothing moves under the player's thumb. */
function toReviewRow(row, key) {
  const unmatched = row.candidates.length > 0 ? 'toConfirm' : 'notFound';
  return { ...row, key, game: row.match, group: row.match ? 'matched' : unmatched };
}

/** An import's way from `start` through `matching` and `review` to `done`. */
export function useImport() {
  const dispatch = useDispatch();
  const { filePicker } = useServices();
  const [state, setState] = useState(START);
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  async function match(content) {
    request.current?.abort();
    request.current = new AbortController();
    const { signal } = request.current;
    const show = (next) => signal.aborted || setState(next);
    const onProgress = (progress) => show({ stage: 'matching', ...progress });

    onProgress({ rows: [], total: 0 });
    try {
      const { rows, leftOut } = await dispatch(findLibrary(content, { signal, onProgress }));
      show({ stage: 'review', rows: rows.map(toReviewRow), leftOut });
    } catch (failure) {
      const retry = failure.kind === 'refused' ? undefined : () => match(content);
      show({ ...START, failure, retry });
    }
  }

  async function pickFile() {
    const refuse = (code) => setState({ ...START, failure: { code } });
    try {
      const file = await filePicker.pick();
      if (file?.size > LIMITS.importBytes) refuse('too_large');
      else if (file) await match(await file.read());
    } catch {
      refuse('unopenable');
    }
  }

  function changeRows(change) {
    setState((review) => ({ ...review, isEdited: true, rows: review.rows.map(change) }));
  }

  function confirm(plan) {
    dispatch(importGames(plan));
    setState({ stage: 'done', plan });
  }

  function restart() {
    request.current?.abort();
    setState(START);
  }

  return { ...state, match, pickFile, changeRows, confirm, restart };
}
