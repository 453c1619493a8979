import type { Bilingual } from '@astrology/contract/primitives';
import { lunarDateOf } from '@astrology/engine/calendar';
import { epochDayOf, type CivilDate } from '@astrology/engine/civil';
import {
  decadePalace,
  isMajorStar,
  leadingStars,
  oppositePalace,
  trinePalaces,
} from '@astrology/engine/ziwei';
import type { ZiweiChart, ZiweiPalace, ZiweiStar } from '@astrology/engine/ziwei';
import { palaceTerm, ziweiTerm } from '../lexicon';
import { BORROWED_STARS, wordTransformation } from '../reading/ziwei';
import { en, onlyIf, pillar, say, standsFor, zh } from '../../sentence';
import type { Explanation } from './explanation';

function wordStar({ name, brightness }: ZiweiStar): Bilingual {
  const star = ziweiTerm(name);
  if (!brightness) return standsFor(star);
  const light = ziweiTerm(brightness);
  return say(
    en`${star} stands for ${star.meaning}, and is ${light.meaning} (${light}).`,
    zh`${star}（${light}）主${star.meaning}，${light.meaning}。`,
  );
}

function wordCompany(relation: Bilingual, { name, stars }: ZiweiPalace): Bilingual {
  const held = stars.map((star) => ziweiTerm(star.name));
  return held.length > 0
    ? say(en`${relation}, ${palaceTerm(name)} brings ${held}.`, zh`${relation}${palaceTerm(name)}有${held}。`)
    : say(en`${relation}, ${palaceTerm(name)} is empty.`, zh`${relation}${palaceTerm(name)}为空宫。`);
}

export function explainZiwei(chart: ZiweiChart, today: CivilDate): Explanation[] {
  const year = lunarDateOf(epochDayOf(today)).year;
  return chart.palaces.map((palace) => {
    const { name, stem, branch, stars, decadeFrom } = palace;
    const ages = `${decadeFrom}–${decadeFrom + 9}`;
    const turns = stars.flatMap((star) => [
      wordTransformation(star.name, chart.lunarYear, true),
      wordTransformation(star.name, year, false),
    ]);
    return {
      item: { kind: 'ziweiPalace', name },
      aliases: stars.map((star) => ({ en: `${ziweiTerm(star.name).name.en} star`, zh: star.name })),
      what: [
        standsFor(palaceTerm(name)),
        say(
          en`Here it sits on ${pillar(`${stem}${branch}`)} and governs the nominal ages ${ages}.`,
          `此宫坐${stem}${branch}，管虚岁${ages}的大限。`,
        ),
        ...onlyIf(decadePalace(chart, year) === palace, say('That is the present decade.', '眼下正行此限。')),
        ...onlyIf(
          branch === chart.bodyBranch,
          say(
            'It is also the body palace 身宫, which gains weight with age.',
            '它同时是身宫，年岁越长，分量越重。',
          ),
        ),
      ],
      role: [
        ...onlyIf(!stars.some(isMajorStar), BORROWED_STARS),
        ...[...new Set([...leadingStars(chart, palace), ...stars])].map(wordStar),
        ...turns.filter((turn) => turn !== null),
      ],
      meets: [
        wordCompany(say('From the opposite side', '对宫'), oppositePalace(chart, palace)),
        ...trinePalaces(chart, palace).map((trine) => wordCompany(say('By trine', '三合方'), trine)),
      ],
    };
  });
}
