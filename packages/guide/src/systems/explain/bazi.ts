import type { BaziPlace, ChartItem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { analyseChart, stanceOf, type ChartAnalysis, type Stance } from '@astrology/engine/analysis';
import { describePillar, findInteractions, placedPillars } from '@astrology/engine/bazi';
import type { BaziChart, Interaction, PlacedPillar } from '@astrology/engine/bazi';
import {
  PILLAR_POSITIONS,
  cyclic,
  elementOf,
  tenGodOf,
  type Sign,
  type Stem,
} from '@astrology/engine/ganzhi';
import { glossaryEntry } from '../../glossary';
import { ELEMENT_NAMES, baziTermName } from '../../terms';
import { BAZI_PLACE_NAMES } from '../items';
import { en, onlyIf, say, sign, signActsOn, signAs, zh } from '../../sentence';
import { IS_VOID, fromGlossary, type Explanation } from './explanation';

const PLACES: Record<BaziPlace, Bilingual> = {
  year: say('The year pillar speaks of family roots and early life.', '年柱主家世与早年。'),
  month: say(
    'The month pillar speaks of parents and working life, and sets the chart’s season.',
    '月柱主父母与事业，也定下全局的时令。',
  ),
  day: say('The day pillar speaks of the person and their closest partner.', '日柱主自身与伴侣。'),
  hour: say('The hour pillar speaks of children, aims and later life.', '时柱主子女、志向与晚年。'),
  decade: say('As part of a luck cycle, it colours ten years.', '它属于大运，影响十年的基调。'),
  annual: say('It holds for one year, from the Start of Spring.', '它属于流年，自立春起管一年。'),
  monthly: say('It holds for one solar month.', '它属于流月，只管一个节气月。'),
};

const STANCES: Record<Stance, Bilingual> = {
  useful: { en: 'is the element that serves this chart best', zh: '正是此命的用神' },
  favourable: { en: 'helps this chart', zh: '为此命所喜' },
  idle: { en: 'neither helps nor harms this chart much', zh: '在此命中属闲神，影响不大' },
  unfavourable: { en: 'tips this chart further off balance', zh: '为此命所忌' },
};

function wordStance({ useful }: ChartAnalysis, of: Sign): Bilingual {
  const [element, stance] = [ELEMENT_NAMES[elementOf(of)], STANCES[stanceOf(useful, elementOf(of))]];
  return say(en`Its element, ${element}, ${stance}.`, zh`它五行属${element}，${stance}。`);
}

function wordGod({ dayMaster }: ChartAnalysis, stem: Stem): Bilingual[] {
  const god = tenGodOf(dayMaster, stem);
  return [
    say(
      en`To the day master, ${sign(dayMaster)}, it is ${{ name: baziTermName(god) }}.`,
      `对日主${dayMaster}而言，它是${god}。`,
    ),
  ];
}

function wordInteraction({ kind, places, signs }: Interaction<BaziPlace>, own: BaziPlace): Bilingual {
  const others = places.flatMap((place, index) => {
    const name = BAZI_PLACE_NAMES[place];
    return place === own
      ? []
      : [signAs(`the ${name.en.toLowerCase()} pillar`, name.zh, cyclic(signs, index))];
  });
  const definition = glossaryEntry(kind)?.definition ?? '';
  return say(
    en`${{ name: baziTermName(kind) }} with ${others}. ${definition}`,
    zh`与${others}构成${kind}：${definition}`,
  );
}

function explainPillar(
  analysis: ChartAnalysis,
  placed: PlacedPillar<BaziPlace>,
  interactions: Interaction<BaziPlace>[],
): Explanation[] {
  const { place } = placed;
  const { stem, branch, stemGod, hidden, stage, isVoid } = describePillar(
    placed.pillar,
    analysis.pillars.day,
  );
  const [above, below] = [signAs('the stem', '天干', stem), signAs('the branch', '地支', branch)];
  const meetingsOf = (own: Sign): Bilingual[] => [
    signActsOn(below, branch, above, stem),
    ...interactions
      .filter(({ places, signs }) => signs[places.indexOf(place)] === own)
      .map((each) => wordInteraction(each, place)),
  ];
  const stored = hidden.map((each) =>
    say(en`${sign(each.stem)} (${baziTermName(each.god)})`, `${each.stem}（${each.god}）`),
  );
  const stemRole =
    place === 'day'
      ? [
          say(
            'This is the day master, against which every other character is read.',
            '这就是日主，其余各字都以它为中心来论。',
          ),
        ]
      : [...wordGod(analysis, stem), wordStance(analysis, stem)];
  return [
    {
      item: { kind: 'stem', ...placed },
      what: fromGlossary(stem, place === 'day' ? '日主' : stemGod),
      role: [PLACES[place], ...stemRole],
      meets: meetingsOf(stem),
    },
    {
      item: { kind: 'branch', ...placed },
      what: fromGlossary(branch, stage),
      role: [
        PLACES[place],
        say(
          en`This branch stores ${stored}, and the day master’s stage here is ${{ name: baziTermName(stage) }}.`,
          zh`此支藏${stored}，日主在此处于「${stage}」。`,
        ),
        wordStance(analysis, branch),
        ...onlyIf(isVoid, IS_VOID),
      ],
      meets: meetingsOf(branch),
    },
    ...hidden.map((each, index): Explanation => ({
      item: { kind: 'hiddenStem', ...placed, stem: each.stem },
      what: fromGlossary(each.stem, each.god),
      role: [
        say(
          en`It is ${index === 0 ? 'the main' : 'a lesser'} stem stored in ${sign(branch)}, so it works beneath the surface.`,
          `它藏于${branch}中，${index === 0 ? '是本气' : '力量次于本气'}，作用不显于外。`,
        ),
        ...wordGod(analysis, each.stem),
        wordStance(analysis, each.stem),
      ],
      meets: [signActsOn(sign(each.stem), each.stem, above, stem), wordShowing(analysis, each.stem)],
    })),
  ];
}

function wordShowing({ pillars }: ChartAnalysis, stem: Stem): Bilingual {
  return placedPillars(pillars).some(({ pillar }) => pillar.startsWith(stem))
    ? say(
        'The same stem shows at the top of the birth chart, and takes root here.',
        '它在原局天干透出，此处便是其根。',
      )
    : say(
        'It does not show at the top of the birth chart, so it waits for a period to bring it out.',
        '它在原局天干未透，要等岁运引出。',
      );
}

export function explainBazi(chart: BaziChart, tapped: ChartItem | null): Explanation[] {
  const placed: PlacedPillar<BaziPlace>[] = placedPillars(chart.pillars);
  if (tapped && 'place' in tapped && !PILLAR_POSITIONS.some((natal) => natal === tapped.place)) {
    placed.push({ place: tapped.place, pillar: tapped.pillar });
  }
  const [analysis, interactions] = [analyseChart(chart), findInteractions(placed)];
  return placed.flatMap((each) => explainPillar(analysis, each, interactions));
}
