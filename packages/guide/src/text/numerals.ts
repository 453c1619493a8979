const DIGITS = '零一二三四五六七八九';
const NUMERAL = /[一二三四五六七八九]?十[一二三四五六七八九]?|[零一二三四五六七八九]/g;

function valueOf(numeral: string): number {
  const [tens = '', ones] = numeral.split('十');
  if (ones === undefined) return DIGITS.indexOf(numeral);
  return 10 * (tens ? DIGITS.indexOf(tens) : 1) + DIGITS.indexOf(ones);
}

/** Writes the Chinese numerals of dates, ages and times as digits: 一九九〇 is 1990, and 廿三 is 23. */
export const withDigits = (text: string): string =>
  text
    .replace(/[〇○]/g, '零')
    .replaceAll('两', '二')
    .replaceAll('廿', '二十')
    .replaceAll('卅', '三十')
    .replace(NUMERAL, (numeral) => String(valueOf(numeral)));
