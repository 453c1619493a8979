import { figureOf, type LineValue } from '@astrology/engine/hexagram';
import { lineTerm, lineValueTerm } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { BoardGrid, BoardText } from '../grid/BoardGrid';
import { BoardKey } from '../grid/BoardKey';
import { useChartWords } from '../useChartWords';
import { HexagramRow } from './HexagramRow';
import { LineRows } from './LineRows';

export function YarrowBoard({ lines }: { lines: LineValue[] }): ReactElement {
  const { t, language, label } = useChartWords();
  return (
    <>
      <BoardGrid>
        <HexagramRow figure={figureOf(lines)} />
        <LineRows
          lines={lines}
          notesOf={(number, value) => ({
            before: (
              <BoardText size="small" tone="muted">
                {lineTerm(number).name[language]}
              </BoardText>
            ),
            after: <BoardText size="small">{label(lineValueTerm(value).name)}</BoardText>,
          })}
        />
      </BoardGrid>
      <BoardKey text={t('hexagram.key')} />
    </>
  );
}
