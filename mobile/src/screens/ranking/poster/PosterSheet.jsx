import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SegmentedControl, Sheet } from '../../../components/index.js';
import { selectAccount, selectRows } from '../../../store/account/selectors.js';
import { POSTER_SIZES } from './measures.js';
import { PosterPreview } from './PosterPreview.jsx';

/** Chooses a poster of the whole ranking, whatever the platform filter shows. */
export function PosterSheet({ onClose }) {
  const { t } = useTranslation();
  // Held as they were on opening, so that a sync cannot change a poster that is half made.
  const [rows] = useState(useSelector(selectRows));
  const [{ duelCount }] = useState(useSelector(selectAccount));
  const [size, setSize] = useState(POSTER_SIZES[0]);
  const [attempt, setAttempt] = useState(0);

  // A size is offered once it would show more than the size before it.
  const sizes = POSTER_SIZES.filter((_, index) => rows.length > (POSTER_SIZES[index - 1] ?? 0));
  const hasEverySize = sizes.length === POSTER_SIZES.length;

  return (
    <Sheet
      visible
      title={t('top.poster.sheet')}
      caption={!hasEverySize && t('top.poster.larger', { size: sizes.at(-1) })}
      onClose={onClose}
    >
      {sizes.length > 1 && (
        <SegmentedControl
          label={t('top.poster.size')}
          options={sizes.map((value) => ({ value, label: t('top.poster.top', { size: value }) }))}
          value={size}
          onChange={setSize}
        />
      )}
      <PosterPreview
        key={`${size}/${attempt}`}
        rows={rows.slice(0, size)}
        duelCount={duelCount}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Sheet>
  );
}
