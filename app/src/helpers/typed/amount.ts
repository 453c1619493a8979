import { foldText, withDigits } from '@astrology/guide/text';

/** A number within limits as people type it: full-width or Chinese digits, thousands marks, a decimal comma or a unit. */
export function readAmount(typed: string, least: number, most: number): number | undefined {
  const digits = withDigits(foldText(typed))
    .replace(/ ?(°|deg(rees?)?|度|年)$/, '')
    .replace(/^[1-9]\d{0,2}([, ]\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''))
    .replace(/[,。]/, '.');
  if (!/^\+?\d+(\.\d*)?$/.test(digits)) return undefined;
  const amount = Number(digits);
  return amount >= least && amount <= most ? amount : undefined;
}

export function readWholeAmount(typed: string, least: number, most: number): number | undefined {
  const amount = readAmount(typed, least, most);
  return Number.isInteger(amount) ? amount : undefined;
}
