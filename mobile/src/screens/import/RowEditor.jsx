import { LIMITS } from '@laurel/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Button,
  EmptyState,
  Screen,
  SectionTitle,
  SegmentedControl,
} from '../../components/index.js';
import { findTitle, gamesFoundFor } from '../../store/transfer/findLibrary.js';
import { space } from '../../theme/index.js';
import { asWritten } from './asWritten.js';
import { Candidates } from './Candidates.jsx';
import { Field } from './Field.jsx';
import { Problem } from './Problem.jsx';

const SHELVES = ['played', 'waiting'];

/** Settles one row. It takes the whole screen, so that the keyboard never covers its field. */
export function RowEditor({ row, onChange, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [title, setTitle] = useState(row.title.slice(0, LIMITS.queryLength));
  const [{ games, isBusy, failure }, setSearch] = useState({ games: gamesFoundFor(row) });

  async function search() {
    if (isBusy || !title.trim()) return;
    Keyboard.dismiss();
    setSearch({ games, isBusy: true });
    try {
      setSearch({ games: await dispatch(findTitle(title)) });
    } catch (error) {
      setSearch({ games, failure: error });
    }
  }

  function leaveOut() {
    onChange({ game: null });
    onClose();
  }

  const footer = (
    <View style={styles.row}>
      <Button
        kind="quiet"
        label={t('transfer.editor.leaveOut')}
        onPress={leaveOut}
        style={styles.wide}
      />
      <Button label={t('common.done')} disabled={!row.game} onPress={onClose} style={styles.wide} />
    </View>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('transfer.editor.title')}
      onRequestClose={onClose}
    >
      <Screen
        scroll
        title={t('transfer.editor.title')}
        subtitle={t('transfer.review.writtenAs', { title: asWritten(row) })}
        onBack={onClose}
        footer={footer}
      >
        <View style={styles.row}>
          <Field
            label={t('transfer.editor.label')}
            placeholder={t('transfer.editor.label')}
            value={title}
            maxLength={LIMITS.queryLength}
            enterKeyHint="search"
            onChangeText={setTitle}
            onSubmitEditing={search}
            style={styles.wide}
          />
          <Button kind="quiet" label={t('transfer.editor.search')} busy={isBusy} onPress={search} />
        </View>
        {failure && <Problem failure={failure} />}
        {games.length > 0 || row.game ? (
          <>
            <Candidates row={row} games={games} onPick={(game) => onChange({ game })} />
            <SectionTitle>{t('transfer.editor.shelf')}</SectionTitle>
            <SegmentedControl
              label={t('transfer.editor.shelf')}
              options={SHELVES.map((value) => ({ value, label: t(`transfer.fate.${value}`) }))}
              value={row.shelf}
              onChange={(shelf) => onChange({ shelf })}
            />
          </>
        ) : (
          <EmptyState
            icon="magnify"
            title={t('transfer.editor.none')}
            message={t('transfer.editor.noneMessage')}
          />
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1, minWidth: 0 },
});
