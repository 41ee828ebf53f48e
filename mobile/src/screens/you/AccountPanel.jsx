import { useTranslation } from 'react-i18next';
import { ListRow, ModalHost, Panel } from '../../components/index.js';
import { AccountDialog } from './AccountDialog.jsx';
import { ProviderSheet } from './ProviderSheet.jsx';
import { useAccountFlow } from './useAccountFlow.js';

const PROVIDER_STEPS = ['link', 'switch'];

export function AccountPanel({ style }) {
  const { t } = useTranslation();
  const flow = useAccountFlow();
  const Question = PROVIDER_STEPS.includes(flow.step?.name) ? ProviderSheet : AccountDialog;

  return (
    <Panel flush style={style}>
      {flow.isAnonymous && (
        <ListRow
          icon="link-variant"
          tone="accent"
          label={t('you.link.title')}
          caption={t('you.link.why')}
          onPress={flow.askToLink}
        />
      )}
      <ListRow icon="account-switch" label={t('you.switch.title')} onPress={flow.askToSwitch} />
      <ListRow icon="logout" label={t('you.signOut.action')} onPress={flow.askToSignOut} />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        label={t('you.delete.action')}
        onPress={flow.askToDelete}
      />
      {flow.step && (
        <ModalHost>
          <Question flow={flow} />
        </ModalHost>
      )}
    </Panel>
  );
}
