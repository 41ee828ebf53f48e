import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/index.js';
import { selectOnline } from '../../store/status.js';

/** Says why the list is not the answer to what was typed, for as long as that lasts. */
export function SearchNotice({ search: { results, failure, isPaging, retry }, style }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectOnline);
  const action = failure && { label: t('common.retry'), onPress: retry };
  const notice = { kind: 'warning', icon: 'alert-circle-outline', action, style };

  if (!isOnline || failure === 'offline') {
    return <Notice {...notice} icon="cloud-off-outline" message={t('search.offline')} />;
  }
  if (!failure) return null;
  if (isPaging) return <Notice {...notice} message={t('search.noMore')} />;
  if (!results) return <Notice {...notice} message={t('search.unavailable')} />;
  return <Notice {...notice} message={t('search.stale', { query: results.query })} />;
}
