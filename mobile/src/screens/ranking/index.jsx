import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  NoPlatformMatch,
  PlatformChips,
  Screen,
  SegmentedControl,
  useFocusedSelector,
  usePlatformFilter,
} from '../../components/index.js';
import { selectRows } from '../../store/account/selectors.js';
import { preferencesChanged, selectPreferences } from '../../store/preferences.js';
import { EmptyRanking } from './EmptyRanking.jsx';
import { ListHeader } from './ListHeader.jsx';
import { RankingList } from './RankingList.jsx';
import { RowActions } from './RowActions.jsx';
import { TopView } from './top/TopView.jsx';
import { useSnapshotOnLeaving } from './useSnapshotOnLeaving.js';

const TOP_HEADER = <ListHeader />;

export function RankingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const view = useSelector((state) => selectPreferences(state).rankingView);
  const allRows = useFocusedSelector(selectRows);
  const filter = usePlatformFilter(useMemo(() => allRows.map(({ game }) => game), [allRows]));
  const rows = useMemo(() => allRows.filter(({ game }) => filter.matches(game)), [allRows, filter]);
  const [heldRow, setHeldRow] = useState(null);
  useSnapshotOnLeaving(allRows);

  if (allRows.length === 0) return <EmptyRanking />;

  function renderRows() {
    if (rows.length === 0) return <NoPlatformMatch filter={filter} />;
    if (view === 'all')
      return <RankingList filterValue={filter.value} rows={rows} onLongPress={setHeldRow} />;
    return (
      <TopView
        filterValue={filter.value}
        rows={rows}
        total={allRows.length}
        header={TOP_HEADER}
        onLongPress={setHeldRow}
      />
    );
  }

  const views = [
    { value: 'all', label: t('ranking.all') },
    { value: 'top', label: t('ranking.top') },
  ];
  const viewControl = (
    <SegmentedControl
      label={t('ranking.view')}
      options={views}
      value={view}
      onChange={(rankingView) => dispatch(preferencesChanged({ rankingView }))}
    />
  );

  return (
    <Screen flush title={t('common.tabs.ranking')} actions={viewControl}>
      <PlatformChips filter={filter} />
      {renderRows()}
      {heldRow && <RowActions row={heldRow} onClose={() => setHeldRow(null)} />}
    </Screen>
  );
}
