import { useTranslation } from 'react-i18next';
import { GameRow, Icon, Panel } from '../../components/index.js';
import { asWritten } from './asWritten.js';
import { RowTitle } from './RowTitle.jsx';

const ICONS = {
  played: { name: 'check-circle', tone: 'accent' },
  waiting: { name: 'bookmark', tone: 'companion' },
  already: { name: 'check', tone: 'muted' },
  leftOut: { name: 'checkbox-blank-circle-outline', tone: 'muted' },
};

/** A row with the game it stands for and where that will go, or its bare title if it has none. */
export function ReviewRow({ row, isAlreadyIn, onEdit, style }) {
  const { t } = useTranslation();
  const game = row.game ?? row.match;
  if (!game) {
    return (
      <Panel flush style={style}>
        <RowTitle row={row} onSearch={onEdit} />
      </Panel>
    );
  }

  const destination = isAlreadyIn ? 'already' : row.shelf;
  const fate = row.game ? destination : 'leftOut';
  const facts = [game.year, t(`transfer.fate.${fate}`)].filter(Boolean).join(' · ');
  const isRespelt = game.name.toLowerCase() !== row.title.toLowerCase();
  const source = t('transfer.review.writtenAs', { title: asWritten(row) });
  return (
    <GameRow
      game={game}
      caption={isRespelt ? `${facts}\n${source}` : facts}
      trailing={<Icon {...ICONS[fate]} />}
      onPress={onEdit}
      style={style}
    />
  );
}
