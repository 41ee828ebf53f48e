import { LIMITS } from '@laurel/rules';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';

/** Names the cause: the file's own fault where the server gave one, else the connection's. */
export function Problem({ failure: { code, kind, details }, onRetry }) {
  const { t } = useTranslation();
  const message = t(
    [`transfer.unreadable.${code}`, `transfer.failed.${kind}`, 'transfer.failed.server'],
    { row: details?.row, rows: LIMITS.importRows, megabytes: LIMITS.importBytes / 2 ** 20 },
  );
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice kind="error" message={message} action={action} />;
}
