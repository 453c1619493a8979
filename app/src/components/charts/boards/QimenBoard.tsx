import type { CastMoment, LuoshuNumber } from '@astrology/engine/divination';
import type { Stem } from '@astrology/engine/ganzhi';
import { castQimen, type QimenPalace } from '@astrology/engine/qimen';
import { DIRECTION_NAMES, luoshuPalaceName, qimenTerm } from '@astrology/guide/systems';
import { pillarName, signName, solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { FactList } from '../FactList';
import { AskCell } from '../grid/AskCell';
import { BoardText } from '../grid/BoardGrid';
import { BoardKey } from '../grid/BoardKey';
import { LuoshuGrid } from '../grid/LuoshuGrid';
import { useChartWords } from '../useChartWords';

function Plates({ god, star, door, heaven, rider, earth, isVoid, hasHorse }: QimenPalace): ReactElement {
  const { t, language, label } = useChartWords();
  const size = language === 'zh' ? 'small' : 'caption';
  const marks = [isVoid && t('board.void'), hasHorse && t('qimen.horse')].filter(Boolean);
  return (
    <>
      <BoardText size={size}>{label(qimenTerm(god).name)}</BoardText>
      <BoardText size={size}>{label(qimenTerm(star).name)}</BoardText>
      {rider && <BoardText size={size}>{label(qimenTerm('天禽').name)}</BoardText>}
      <BoardText size={size} tone="primary">
        {label(qimenTerm(door).name)}
      </BoardText>
      <BoardText serif size="body">{`${heaven}${rider ?? ''} / ${earth}`}</BoardText>
      {marks.length > 0 && <BoardText tone="caution">{marks.join(' · ')}</BoardText>}
    </>
  );
}

function Palace({
  number,
  plates,
  centreStem,
}: {
  number: LuoshuNumber;
  plates?: QimenPalace;
  centreStem: Stem;
}): ReactElement {
  const { language } = useChartWords();
  return (
    <AskCell
      item={{ kind: 'qimenPalace', number }}
      marked={plates?.god === '值符'}
      style={plates && styles.palace}
    >
      <BoardText tone="muted">
        {language === 'zh' ? luoshuPalaceName(number).zh : `${DIRECTION_NAMES[number].en} ${number}`}
      </BoardText>
      {plates ? (
        <Plates {...plates} />
      ) : (
        <BoardText serif size="body">
          {centreStem}
        </BoardText>
      )}
    </AskCell>
  );
}

export function QimenBoard({ cast }: { cast: CastMoment }): ReactElement {
  const { t, label } = useChartWords();
  const { palaces, centreStem, dun, ju, yuan, leader, chiefStar, chiefDoor, voids } = castQimen(cast);
  return (
    <>
      <LuoshuGrid
        cellOf={(number) => (
          <Palace
            number={number}
            plates={palaces.find((palace) => palace.number === number)}
            centreStem={centreStem}
          />
        )}
      />
      <BoardKey text={t('qimen.key')} />
      <FactList
        facts={[
          [t('board.term'), label(solarTermName(cast.term))],
          [
            t('qimen.setting'),
            t('qimen.ju', { dun: t(`qimen.duns.${dun}`), ju, yuan: t(`qimen.yuans.${yuan}`) }),
          ],
          [t('qimen.leader'), label({ en: pillarName(leader.pillar).en, zh: leader.pillar + leader.stem })],
          [t('qimen.chiefStar'), label(qimenTerm(chiefStar.name).name)],
          [t('qimen.chiefDoor'), label(qimenTerm(chiefDoor.name).name)],
          [t('board.voidBranches'), label(...voids.map(signName))],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  palace: { justifyContent: 'flex-start', gap: 2, paddingVertical: SPACE.sm },
});
