import { isNatalSystem, type ChartFacts, type ChartSystem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { READING_SYSTEMS } from '@astrology/contract/readings';
import type { CivilDate } from '@astrology/engine/civil';
import { OUTLOOKS, type Outlook } from '@astrology/engine/judgement';
import { bold, bullets, en, onlyIf, paragraph, say, zh, type Passage } from '../sentence';
import { SYSTEM_NAMES, readChart, type ChartReading } from '../systems';
import { ADVICE } from '../systems/reply/passages';

export interface SystemReading extends ChartReading {
  system: ChartSystem;
}

export const SYSTEM_FAILURES = {
  noChart: say(
    'Zi Wei places every palace by the birth hour, which is unknown. Rectification can estimate it.',
    '紫微斗数按出生时辰安宫，而时辰未知。可以先校正时辰。',
  ),
  error: say(
    'This system could not be read. A retry uses the same chart.',
    '这一项没能解读出来，重试时仍用同一张盘。',
  ),
};

const VOTES: Record<Outlook, number> = { favourable: 1, mixed: 0, unfavourable: -1 };

const HEADLINES: Record<Outlook, Bilingual> = {
  favourable: say('Taken together, the signs lean in favour.', '综合来看，偏顺。'),
  mixed: say('Taken together, the signs do not lean clearly either way.', '综合来看，没有明显的偏向。'),
  unfavourable: say('Taken together, the signs counsel patience.', '综合来看，阻力偏多，宜缓。'),
};

const LEANINGS: Record<Outlook, Bilingual> = {
  favourable: { en: 'favourable', zh: '偏顺' },
  mixed: { en: 'mixed', zh: '顺逆参半' },
  unfavourable: { en: 'unfavourable', zh: '偏阻' },
};

/** Null for a question that must get no verdict. */
export function readSystem(chart: ChartFacts, date: CivilDate): SystemReading | null {
  const reading = readChart(chart, date);
  return 'referral' in reading ? null : { ...reading, system: chart.system };
}

/** The weightiest factor on the verdict's side. */
export const mainFactorOf = ({ verdict, factors }: ChartReading): Bilingual[] =>
  factors
    .filter(({ points }) => points * VOTES[verdict] >= 0)
    .slice(0, 1)
    .map(({ text }) => text);

export const summaryOf = (reading: ChartReading): Bilingual =>
  paragraph([reading.headline, ...mainFactorOf(reading)]);

/** Each system has one vote, and a side must lead by more than a third of them. */
export function jointVerdict(readings: readonly ChartReading[]): Outlook {
  const lead = readings.reduce((sum, { verdict }) => sum + VOTES[verdict], 0);
  if (3 * Math.abs(lead) <= readings.length) return 'mixed';
  return lead > 0 ? 'favourable' : 'unfavourable';
}

const namesOf = (readings: readonly { system: ChartSystem }[]): Bilingual[] =>
  readings.map(({ system }) => SYSTEM_NAMES[system]);

export function agreementPassage(readings: readonly SystemReading[]): Passage {
  const camps = OUTLOOKS.map((outlook) => ({
    outlook,
    members: readings.filter(({ verdict }) => verdict === outlook),
  }))
    .filter(({ members }) => members.length > 0)
    .sort((a, b) => b.members.length - a.members.length);
  const sentences = camps.map(({ outlook, members }, rank) => {
    const [names, leaning] = [namesOf(members), LEANINGS[outlook]];
    if (members.length === 1)
      return say(en`${names} alone reads it as ${leaning}.`, zh`只有${names}看作${leaning}。`);
    return rank === 0
      ? say(en`${names} agree that it is ${leaning}.`, zh`${names}看法一致，都是${leaning}。`)
      : say(en`${names} differ, and read it as ${leaning}.`, zh`${names}看法不同，认为${leaning}。`);
  });
  const season = readings.filter(({ system }) => isNatalSystem(system));
  const matter = readings.filter(({ system }) => !isNatalSystem(system));
  const [ofSeason, ofMatter] = [LEANINGS[jointVerdict(season)], LEANINGS[jointVerdict(matter)]];
  const scopes = say(
    en`A birth chart describes the person’s season, which is ${ofSeason}; a cast describes this matter now, which is ${ofMatter}.`,
    zh`命盘说的是这个人眼下的运势，${ofSeason}；占盘说的是此时此事，${ofMatter}。`,
  );
  return [paragraph([...sentences, ...onlyIf(season.length > 0 && matter.length > 0, scopes)])];
}

/** The strongest factor for and against, across the systems, and what to do. */
export function counselPassage(readings: readonly SystemReading[]): Passage {
  const factors = readings
    .flatMap(({ system, factors }) => factors.map((factor) => ({ ...factor, name: SYSTEM_NAMES[system] })))
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const pointer = (label: Bilingual, sign: number): Bilingual[] =>
    factors
      .filter(({ points }) => points * sign > 0)
      .slice(0, 1)
      .map(({ name, text }) => say(en`${label} (${name}): ${text}`, zh`${label}（${name}）：${text}`));
  return [
    bullets([...pointer(say('In favour', '可以借力'), 1), ...pointer(say('To watch', '需要留意'), -1)]),
    ADVICE[jointVerdict(readings)],
  ];
}

export const headlineOf = (readings: readonly SystemReading[]): Bilingual =>
  bold(HEADLINES[jointVerdict(readings)]);

export function synthesisOf(readings: readonly SystemReading[]): Passage {
  const absent = READING_SYSTEMS.filter((system) => !readings.some((each) => each.system === system));
  const names = absent.map((system) => SYSTEM_NAMES[system]);
  return [
    headlineOf(readings),
    ...agreementPassage(readings),
    ...counselPassage(readings),
    ...onlyIf(absent.length > 0, say(en`This leaves out ${names}.`, zh`以上未计入${names}。`)),
  ];
}
