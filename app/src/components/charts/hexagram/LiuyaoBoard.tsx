import type { PayloadOf } from '@astrology/contract/chart';
import { branchOf, cyclic, elementOf } from '@astrology/engine/ganzhi';
import { castLiuyao, type DressedLine } from '@astrology/engine/hexagram';
import { figureTerm, generalTerm, relativeTerm, trigramTerm } from '@astrology/guide/systems';
import { ELEMENT_NAMES, signName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { FactList } from '../FactList';
import { BoardGrid, BoardText } from '../grid/BoardGrid';
import { BoardKey } from '../grid/BoardKey';
import { useChartWords } from '../useChartWords';
import { HexagramRow } from './HexagramRow';
import { LineRows } from './LineRows';

/** A line's relative, stem and branch. One that takes no part in the reading is muted. */
function Dressing({ line, muted }: { line: DressedLine; muted?: boolean }): ReactElement {
  const { language, label } = useChartWords();
  const element = elementOf(branchOf(line.pillar));
  const { en, zh } = ELEMENT_NAMES[element];
  return (
    <BoardText size="small" tone={muted ? 'muted' : 'text'}>
      {label(relativeTerm(line.relative).name)}
      <BoardText size="small" tone={muted ? 'muted' : element}>
        {language === 'zh' ? ` ${line.pillar}${zh}` : `\n${en} ${line.pillar}`}
      </BoardText>
    </BoardText>
  );
}

export function LiuyaoBoard({ cast }: { cast: PayloadOf<'liuyao'> }): ReactElement {
  const { t, language, label } = useChartWords();
  const board = castLiuyao(cast.lines, cast.pillars.day);
  const seats = { [board.selfLine]: figureTerm('世'), [board.otherLine]: figureTerm('应') };
  return (
    <>
      <BoardGrid>
        <HexagramRow figure={board} />
        <LineRows
          lines={cast.lines}
          marked={board.selfLine}
          notesOf={(number) => {
            const line = cyclic(board.lines, number - 1);
            const { spirit, hidden, changed, isMoving, isVoid } = line;
            return {
              before: (
                <>
                  <BoardText tone="muted">{label(generalTerm(spirit).name)}</BoardText>
                  <Dressing line={line} />
                  {hidden && (
                    <BoardText tone="muted">
                      {t('hexagram.hidden', {
                        line: `${relativeTerm(hidden.relative).name[language]} ${hidden.pillar}`,
                      })}
                    </BoardText>
                  )}
                </>
              ),
              below: (
                <>
                  {seats[number] && <BoardText tone="primary">{label(seats[number].name)}</BoardText>}
                  {isVoid && <BoardText tone="caution">{t('board.void')}</BoardText>}
                </>
              ),
              after: changed && <Dressing line={changed} muted={!isMoving} />,
            };
          }}
        />
      </BoardGrid>
      <BoardKey text={t('hexagram.key')} />
      <FactList
        facts={[
          [t('hexagram.palace'), label(trigramTerm(board.palace).name, figureTerm(board.stage).name)],
          [t('board.voidBranches'), label(...board.voids.map(signName))],
        ]}
      />
    </>
  );
}
