import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOfflineCovers } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { selectKeptGames } from '../../store/catalogue/selectors.js';
import { selectOnline, selectStorageFull } from '../../store/status.js';

/** Keeps the collection's covers on the phone, and says so when the phone has no room left. */
export function Upkeep() {
  const { t } = useTranslation();
  const keptGames = useSelector(selectKeptGames);
  const games = useMemo(() => Object.values(keptGames), [keptGames]);
  useOfflineCovers(games, useSelector(selectOnline));

  const isStorageFull = useSelector(selectStorageFull);
  useEffect(() => {
    if (isStorageFull) showToast({ kind: 'warning', message: t('app.storageFull') });
  }, [isStorageFull, t]);

  return null;
}
