import { foldText, withDigits } from '@astrology/guide/text';

const CLOCK = /^([\u3400-\u9fff]{2})?(\d{1,2})[:.h点时-]?(?:(\d{1,2})分?(?::\d\d)?|(半)|钟|整)?(am|pm)?$/;

/** The hours that each word for a part of the day can mean. 晚上12点 is left out: its date is unclear. */
const DAY_PARTS: Partial<Record<string, readonly [number, number]>> = {
  am: [0, 11],
  pm: [12, 23],
  凌晨: [0, 6],
  清晨: [3, 9],
  早上: [1, 11],
  早晨: [1, 11],
  上午: [1, 12],
  中午: [10, 14],
  下午: [12, 19],
  傍晚: [16, 20],
  晚上: [17, 23],
};

function hourInPart(hour: number, part: string): number | undefined {
  const span = DAY_PARTS[part];
  const readings = hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12];
  return span && readings.find((each) => each >= span[0] && each <= span[1]);
}

/** A clock time as people write it (9:05, 0905, 9.05 pm, 下午三点半) as `HH:mm`. */
export function readTypedTime(typed: string): string | undefined {
  const text = withDigits(foldText(typed))
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(/^(\d{1,2}) ?(\d\d)(?!\d)/, '$1:$2')
    .replaceAll(' ', '');
  const [, partBefore, hours, minutes = '00', half, partAfter] = CLOCK.exec(text) ?? [];
  // 9.5 could be five past, half past or ten to.
  if (!hours || (minutes.length === 1 && !text.includes('分'))) return undefined;
  const part = partBefore ?? partAfter;
  const hour = part ? hourInPart(Number(hours), part) : Number(hours);
  if (hour === undefined || hour > 23 || Number(minutes) > 59) return undefined;
  return `${String(hour).padStart(2, '0')}:${half ? '30' : minutes.padStart(2, '0')}`;
}
