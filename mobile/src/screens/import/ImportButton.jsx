import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components/index.js';

/** The step that writes. It asks first when rows that were never matched would be left behind. */
export function ImportButton({ rows, plan, onConfirm }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const count = plan.played.length + plan.waiting.length;
  const unanswered = rows.filter(({ match, game }) => !match && !game).length;
  const label =
    count > 0 ? t('transfer.review.confirm', { count }) : t('transfer.review.nothingNew');

  return (
    <>
      <Button
        label={label}
        disabled={count === 0 || plan.excess > 0}
        onPress={unanswered > 0 ? () => setAsking(true) : onConfirm}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('transfer.unanswered.title', { count: unanswered })}
        message={t('transfer.unanswered.message', { count: unanswered })}
        confirmLabel={label}
        cancelLabel={t('transfer.unanswered.cancel')}
        onConfirm={onConfirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
