import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/index.js';
import { ChooseSource } from './ChooseSource.jsx';
import { Imported } from './Imported.jsx';
import { Matching } from './Matching.jsx';
import { PasteList } from './PasteList.jsx';
import { Problem } from './Problem.jsx';
import { Review } from './Review.jsx';
import { useImport } from './useImport.js';

/** Brings a library in from a file or a pasted list. Nothing is written before the last step. */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const flow = useImport();
  const [isPasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');
  const [leaving, setLeaving] = useState(null);

  const hasWork = Boolean(flow.isEdited || (pasted.trim() && flow.stage !== 'done'));
  const stepBack = {
    start: isPasting ? () => showPasting(false) : undefined,
    matching: flow.restart,
    review: flow.isEdited ? () => setLeaving({ leave: flow.restart }) : flow.restart,
  }[flow.stage];

  // Android's Back does what the arrow on screen does. Any other way out leaves the whole import.
  usePreventRemove(hasWork || Boolean(stepBack), ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (stepBack && action.type === 'GO_BACK') stepBack();
    else if (hasWork) setLeaving({ leave });
    else leave();
  });

  function showPasting(pasting) {
    flow.restart();
    setPasting(pasting);
  }

  function discard() {
    setLeaving(null);
    leaving.leave();
  }

  return (
    <>
      {flow.stage === 'start' && !isPasting && (
        <ChooseSource
          problem={flow.failure && <Problem failure={flow.failure} onRetry={flow.retry} />}
          onPickFile={flow.pickFile}
          onPaste={() => showPasting(true)}
          onBack={navigation.goBack}
        />
      )}
      {flow.stage === 'start' && isPasting && (
        <PasteList
          text={pasted}
          problem={flow.failure && <Problem failure={flow.failure} />}
          onChange={setPasted}
          onSubmit={() => flow.match(pasted)}
          onBack={stepBack}
        />
      )}
      {flow.stage === 'matching' && (
        <Matching rows={flow.rows} total={flow.total} onCancel={stepBack} />
      )}
      {flow.stage === 'review' && (
        <Review
          rows={flow.rows}
          leftOut={flow.leftOut}
          onChangeRows={flow.changeRows}
          onConfirm={flow.confirm}
          onBack={stepBack}
        />
      )}
      {flow.stage === 'done' && <Imported plan={flow.plan} navigation={navigation} />}
      <ConfirmDialog
        danger
        visible={Boolean(leaving)}
        title={t('transfer.discard.title')}
        message={t('transfer.discard.message')}
        confirmLabel={t('transfer.discard.confirm')}
        cancelLabel={t('transfer.discard.cancel')}
        onConfirm={discard}
        onCancel={() => setLeaving(null)}
      />
    </>
  );
}
