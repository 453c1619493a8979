import type { Bilingual } from '@astrology/contract/primitives';
import { analyseChart } from '@astrology/engine/analysis';
import type { BaziChart } from '@astrology/engine/bazi';
import type { CivilDate } from '@astrology/engine/civil';
import type { Matter } from '@astrology/engine/divination';
import { elementInRole } from '@astrology/engine/ganzhi';
import { judgeBazi, type BaziFactor } from '@astrology/engine/judgement';
import { ELEMENT_NAMES, ROLE_NAMES } from '../../terms';
import { MATTER_NAMES } from '../lexicon';
import { en, onlyIf, pillar, say, sign, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

function wordFactor({ kind, subject, points }: BaziFactor): Bilingual {
  const helps = points > 0;
  const effect = helps ? { en: 'helps', zh: '有助于' } : { en: 'tests', zh: '不利于' };
  const welcome = { en: 'which the chart can use', zh: '为命局所能用' };
  const burden = { en: 'which weighs on the chart', zh: '为命局所忌' };
  switch (kind) {
    case 'year':
      return say(
        en`The ${pillar(subject)} year ${effect} the chart’s balance.`,
        zh`${subject}流年${effect}命局平衡。`,
      );
    case 'decade':
      return say(
        en`The ${pillar(subject)} decade ${effect} the chart’s balance.`,
        zh`${subject}大运${effect}命局平衡。`,
      );
    case 'natal':
      return say(
        en`The matter rests on ${ELEMENT_NAMES[subject]}, ${helps ? welcome : burden}.`,
        zh`此事应在${ELEMENT_NAMES[subject]}，${helps ? welcome : burden}。`,
      );
    case 'brought':
      return say(
        en`The year brings ${ELEMENT_NAMES[subject]}, ${helps ? welcome : burden}.`,
        zh`流年带来${ELEMENT_NAMES[subject]}，${helps ? welcome : burden}。`,
      );
    case 'overcome':
      return say(
        en`The year holds down ${ELEMENT_NAMES[subject]}, ${helps ? burden : welcome}.`,
        zh`流年克制${ELEMENT_NAMES[subject]}，而${ELEMENT_NAMES[subject]}${helps ? burden : welcome}。`,
      );
    case 'seat':
      return say(
        en`The year ${helps ? 'combines' : 'clashes'} with ${sign(subject)}, the branch where this matter sits.`,
        zh`流年${helps ? '合' : '冲'}此事所在的宫位${subject}。`,
      );
    case 'stirred':
      return say(
        en`The year clashes with ${sign(subject)}, which sets things moving.`,
        zh`流年冲动命局的${subject}，有走动之象。`,
      );
  }
}

export function readBazi(chart: BaziChart, matter: Matter, date: CivilDate): ChartReading {
  const judgement = judgeBazi(chart, matter, date);
  const { dayMaster, element, useful } = analyseChart(chart);
  const roles = judgement.roles.map((role) => {
    const [name, carrier] = [ROLE_NAMES[role], ELEMENT_NAMES[elementInRole(element, role)]];
    return say(en`${{ name }} (${carrier})`, zh`${name}（${carrier}）`);
  });
  const basis = [
    say(
      en`The day master is ${sign(dayMaster)}, and ${ELEMENT_NAMES[useful.element]} is the element that serves it best.`,
      zh`日主为${dayMaster}，用神取${ELEMENT_NAMES[useful.element]}。`,
    ),
    ...onlyIf(
      roles.length > 0,
      say(
        en`For ${MATTER_NAMES[matter]}, BaZi looks to ${roles}.`,
        zh`问${MATTER_NAMES[matter]}，看${roles}。`,
      ),
    ),
  ];
  return wordJudgement('season', judgement, basis, wordFactor);
}
