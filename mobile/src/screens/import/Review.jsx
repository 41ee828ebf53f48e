import { LIMITS } from '@laurel/rules';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  Text,
  useListPadding,
} from '../../components/index.js';
import { selectAccount } from '../../store/account/selectors.js';
import { isAlreadyIn, planImport } from '../../store/transfer/importPlan.js';
import { layout, space } from '../../theme/index.js';
import { ConfirmCard } from './ConfirmCard.jsx';
import { GroupTabs } from './GroupTabs.jsx';
import { ImportButton } from './ImportButton.jsx';
import { ReviewRow } from './ReviewRow.jsx';
import { RowEditor } from './RowEditor.jsx';

const OPENING_ORDER = ['toConfirm', 'matched', 'notFound'];

const isInDoubt = ({ group, game }) => group === 'toConfirm' && !game;

/** Every row of the file, by how sure the match is. It opens on those that need an answer. */
export function Review({ rows, leftOut, onChangeRows, onConfirm, onBack }) {
  const { t } = useTranslation();
  const padding = useListPadding();
  const account = useSelector(selectAccount);
  const [group, setGroup] = useState(() =>
    OPENING_ORDER.find((name) => rows.some((row) => row.group === name)),
  );
  const [editedKey, setEditedKey] = useState(null);
  const plan = useMemo(() => planImport(rows, account), [rows, account]);
  const shown = useMemo(() => rows.filter((row) => row.group === group), [rows, group]);

  const changeRow = (key, changes) =>
    onChangeRows((row) => (row.key === key ? { ...row, ...changes } : row));
  const pickFirsts = () =>
    onChangeRows((row) => (isInDoubt(row) ? { ...row, game: row.candidates[0] } : row));

  function renderItem({ item: row }) {
    const shared = { row, onEdit: () => setEditedKey(row.key), style: styles.item };
    if (group === 'toConfirm') {
      return <ConfirmCard {...shared} onPick={(game) => changeRow(row.key, { game })} />;
    }
    return <ReviewRow {...shared} isAlreadyIn={Boolean(row.game) && isAlreadyIn(account, row)} />;
  }

  const header = (
    <View style={styles.header}>
      {Object.entries(leftOut).map(
        ([reason, count]) =>
          count > 0 && <Notice key={reason} message={t(`transfer.leftOut.${reason}`, { count })} />,
      )}
      {shown.length > 0 && (
        <Text preset="caption" tone="muted">
          {t(`transfer.groups.${group}.hint`)}
        </Text>
      )}
      {group === 'toConfirm' && shown.length > 1 && (
        <Button
          compact
          kind="quiet"
          label={t('transfer.review.pickFirsts')}
          disabled={!shown.some(isInDoubt)}
          onPress={pickFirsts}
        />
      )}
    </View>
  );

  return (
    <Screen
      flush
      title={t('transfer.review.title')}
      onBack={onBack}
      footer={<ImportButton rows={rows} plan={plan} onConfirm={() => onConfirm(plan)} />}
    >
      <View style={styles.top}>
        <GroupTabs rows={rows} selected={group} onSelect={setGroup} />
        {plan.excess > 0 && (
          <Notice
            kind="error"
            message={t('transfer.review.excess', { count: plan.excess, limit: LIMITS.games })}
          />
        )}
      </View>
      <FlashList
        key={group}
        data={shown}
        renderItem={renderItem}
        keyExtractor={({ key }) => String(key)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={group === 'matched' ? 'magnify' : 'check'}
            title={t(`transfer.groups.${group}.none`)}
            message={t(`transfer.groups.${group}.noneMessage`)}
          />
        }
        contentContainerStyle={padding}
      />
      {editedKey !== null && (
        <RowEditor
          row={rows[editedKey]}
          onChange={(changes) => changeRow(editedKey, changes)}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: layout.gutter, paddingBottom: space.sm },
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  item: { marginBottom: space.sm },
});
