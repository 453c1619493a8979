import { TRIGRAM_ELEMENTS, type Trigram } from '@astrology/engine/divination';
import { castMeihua, halfOfLine, type LineValue } from '@astrology/engine/hexagram';
import { figureTerm, lineTerm, trigramTerm } from '@astrology/guide/systems';
import { ELEMENT_NAMES } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { FactList } from '../FactList';
import { BoardGrid, BoardText } from '../grid/BoardGrid';
import { BoardKey } from '../grid/BoardKey';
import { useChartWords } from '../useChartWords';
import { HexagramRow } from './HexagramRow';
import { LineRows } from './LineRows';

export function MeihuaBoard({ lines }: { lines: LineValue[] }): ReactElement {
  const { t, language, label } = useChartWords();
  const board = castMeihua(lines);
  const [body, use] = [label(figureTerm('体').name), label(figureTerm('用').name)];
  const withElement = (trigram: Trigram): string =>
    `${label(trigramTerm(trigram).name)} · ${ELEMENT_NAMES[TRIGRAM_ELEMENTS[trigram]][language]}`;
  return (
    <>
      <BoardGrid>
        <HexagramRow figure={board} />
        <LineRows
          lines={lines}
          notesOf={(number) => ({
            before: (
              <BoardText size="small" tone="muted">
                {lineTerm(number).name[language]}
              </BoardText>
            ),
            after: <BoardText size="small">{halfOfLine(number) === board.useHalf ? use : body}</BoardText>,
          })}
        />
      </BoardGrid>
      <BoardKey text={t('hexagram.key')} />
      <FactList
        facts={[
          [body, withElement(board.body)],
          [use, withElement(board.use)],
          [t('hexagram.relation'), label(figureTerm(board.relation).name)],
        ]}
      />
    </>
  );
}
