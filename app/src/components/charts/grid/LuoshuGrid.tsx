import { LUOSHU_ROWS, type LuoshuNumber } from '@astrology/engine/divination';
import { Fragment, type ReactElement } from 'react';
import { BoardGrid, BoardRow } from './BoardGrid';

/** The nine palaces, with south at the top. */
export function LuoshuGrid({ cellOf }: { cellOf: (palace: LuoshuNumber) => ReactElement }): ReactElement {
  return (
    <BoardGrid>
      {LUOSHU_ROWS.map((row, index) => (
        <BoardRow key={index}>
          {row.map((palace) => (
            <Fragment key={palace}>{cellOf(palace)}</Fragment>
          ))}
        </BoardRow>
      ))}
    </BoardGrid>
  );
}
