import type { Bilingual } from '@astrology/contract/primitives';
import { isYellowPath, type Spirit } from '@astrology/engine/almanac';
import { SCORE_BANDS, type JudgedDay, type Purpose, type Reason, type Tier } from '@astrology/engine/dates';
import { labelOf, listOf } from '../terms';
import { eventName, pathGodName, spiritName } from './names';
import { placementOf } from './placement';
import { SPIRIT_NOTES } from './spiritNotes';

type SpiritReason = Extract<Reason, { spirit: Spirit }>;

const english = (spirit: Spirit): string => labelOf(spiritName(spirit), 'en');

/** Their names already say why they fall on the day. */
const SELF_EVIDENT: readonly Spirit[] = ['巳日', '亥日', '癸亥'];

const HARM_OUTCOMES: Record<Tier, Bilingual> = {
  recommended: { en: 'the good outweighs the harm', zh: '吉足胜凶' },
  plain: { en: 'good and harm cancel out, so the day is plain at best', zh: '吉凶相抵，至多算平常' },
  avoid: { en: 'the harm outweighs the good', zh: '凶胜于吉，应当避开' },
};

const DAY_KINDS: Record<Tier, Bilingual> = {
  recommended: { en: 'A recommended day', zh: '吉日' },
  plain: { en: 'A plain day', zh: '平常的日子' },
  avoid: { en: 'A day to avoid', zh: '不宜的日子' },
};

function effectOf(reason: SpiritReason, event: Bilingual): Bilingual {
  switch (reason.kind) {
    case 'veto':
      return { en: `rules out ${event.en}`, zh: `忌${event.zh}` };
    case 'lifted':
      return {
        en: `would rule out ${event.en}, but ${english(reason.by)} lifts it`,
        zh: `本忌${event.zh}，得${spiritName(reason.by).zh}化解`,
      };
    case 'ceiling':
      return { en: `makes the day plain at best for ${event.en}`, zh: `用于${event.zh}至多算平常` };
    case 'virtue':
      return {
        en: `steadies the day, though by itself it does not recommend ${event.en}`,
        zh: `可添助力，但单凭此神不足以定${event.zh}之日`,
      };
    default:
      return { en: `favours ${event.en}`, zh: `宜${event.zh}` };
  }
}

function spiritSentence(reason: SpiritReason, day: JudgedDay, event: Bilingual): Bilingual {
  const { spirit, kind } = reason;
  const name = { en: english(spirit), zh: spiritName(spirit).zh };
  if (kind === 'virtue' && day.reasons.some((other) => other.kind === 'favour' && other.spirit === spirit))
    return {
      en: `${name.en} is also one of the virtues, which soften a day’s lesser harms.`,
      zh: `${name.zh}又属德神，能化解小凶。`,
    };
  const placement = placementOf(spirit, day);
  const falls = SELF_EVIDENT.includes(spirit)
    ? { en: `This is a ${name.en}.`, zh: `这天是${name.zh}` }
    : { en: `${name.en} falls ${placement.en}.`, zh: `${placement.zh}为${name.zh}` };
  const [, en, zh] = SPIRIT_NOTES[spirit];
  if (kind === 'taboo')
    return {
      en: `${falls.en} Some families avoid it for ${event.en}; ${en}.`,
      zh: `${falls.zh}，民间${event.zh}多有避讳；${zh}。`,
    };
  const effect = effectOf(reason, event);
  return {
    en: `${falls.en} It stands for ${en}, and ${effect.en}.`,
    zh: `${falls.zh}，主${zh}，${effect.zh}。`,
  };
}

function harmSentence(
  reason: Extract<Reason, { kind: 'harm' }>,
  day: JudgedDay,
  event: Bilingual,
): Bilingual {
  const { spirits, grade, virtue, allows } = reason;
  // Every graded harm goes by month and branch, as the officers do.
  const placement = placementOf('平', day);
  const verbs = spirits.length > 1 ? `fall ${placement.en} and count` : `falls ${placement.en} and counts`;
  const help = virtue
    ? { en: `with ${english(virtue)} to help, `, zh: `得${virtue}相助，` }
    : { en: '', zh: '' };
  const names = listOf(
    spirits.map((spirit) => spiritName(spirit).zh),
    'zh',
  );
  return {
    en: `${listOf(spirits.map(english), 'en')} ${verbs} against ${event.en}. The day is grade ${grade} of six, 1 being mildest: ${help.en}${HARM_OUTCOMES[allows].en}.`,
    zh: `${placement.zh}为${names}，不利${event.zh}；轻重六等中列第${grade}等，${help.zh}${HARM_OUTCOMES[allows].zh}。`,
  };
}

export function bookSentence(
  reason: Exclude<Reason, { personId: string }>,
  day: JudgedDay,
  purpose: Purpose,
): Bilingual {
  const event = eventName(purpose);
  const kind = DAY_KINDS[day.tier];
  const { min, max } = SCORE_BANDS[day.tier];
  switch (reason.kind) {
    case 'harm':
      return harmSentence(reason, day, event);
    case 'path': {
      const ruler = `${labelOf(pathGodName(reason.god), 'en')} rules the day`;
      return isYellowPath(reason.god)
        ? {
            en: `${ruler} from the yellow path, a small help that decides nothing alone.`,
            zh: `${reason.god}值日，属黄道，略有加分，但不单独定吉凶。`,
          }
        : {
            en: `${ruler} from the black path, a small drawback that decides nothing alone.`,
            zh: `${reason.god}值日，属黑道，略有减分，但不单独定吉凶。`,
          };
    }
    case 'unfavoured':
      return {
        en: `None of the spirits that the book wants for ${event.en} falls on this day.`,
        zh: `这一天没有宜${event.zh}的吉神。`,
      };
    case 'base':
      return {
        en: `${kind.en} starts at ${reason.points} points.`,
        zh: `${kind.zh}从${reason.points}分起算。`,
      };
    case 'limit':
      return {
        en: `${kind.en} always stays between ${min} and ${max} points.`,
        zh: `${kind.zh}的得分限在${min}至${max}分之间。`,
      };
    default:
      return spiritSentence(reason, day, event);
  }
}
