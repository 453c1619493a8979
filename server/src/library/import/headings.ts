import { hanCount } from './clean';
import { runsOf } from './passages';

export interface Section {
  title: string;
  lines: string[];
}

const NUMBER = '[一二三四五六七八九十百〇零廿]+';
const VOLUME = new RegExp(
  `[卷巻][之第]?(${NUMBER}|[上中下]|[首末]$)(?:之?[上中下])?(?!.*[撰着著卷巻]$).*|[卷巻][之第]?(${NUMBER})`,
);
const NUMBERED = new RegExp(
  `^[上中下](?:[卷巻篇经]|册$)|^第?${NUMBER}[章篇卷、]|^\\d+[、.．]|第${NUMBER}[章篇]?(?:附.*)?$|^(?:系辞[上下]?|[说序杂]卦)$`,
);
const LONGEST_HEADING = 26;
/** In Han characters. With less under it, a heading opens no chapter. */
const LEAST_BODY = 20;
const LONGEST_PREFACE = 5000;
const LONGEST_UNNUMBERED = 12;

const looksLikeHeading = (line: string): boolean =>
  line.length <= LONGEST_HEADING && !/[，。；：]|^〔/.test(line) && hanCount(line) > 0;
const isNumbered = (line: string): boolean =>
  looksLikeHeading(line) && (VOLUME.test(line) || NUMBERED.test(line));
const isUnnumbered = (line: string): boolean => looksLikeHeading(line) && line.length <= LONGEST_UNNUMBERED;

/** A volume's heading repeats the book's title, which the contents can do without. */
const titleOf = (heading: string): string =>
  (/^[^卷巻]*[上下内外][经篇]/.test(heading) ? heading : (VOLUME.exec(heading)?.[0] ?? heading))
    .replace(/〔\d+〕/g, '')
    .replace('巻', '卷');

/** A contents list names a volume or chapter that comes again later, after others of its kind. */
function isContentsEntry(heading: string, later: readonly string[]): boolean {
  const keyOf = (line: string): string => VOLUME.exec(line)?.slice(1).join('') ?? line.replace(/\s/g, '');
  const keys = later.filter((line) => VOLUME.test(line) === VOLUME.test(heading)).map(keyOf);
  const next = keys.findIndex((key) => key !== keyOf(heading));
  return next >= 0 && keys.includes(keyOf(heading), next);
}

function cutAt(isHeading: (line: string) => boolean, lines: readonly string[], workTitle: string): Section[] {
  const sections: Section[] = [];
  let carried: string[] = [];
  const runs = runsOf(lines, (line) => !isHeading(line));
  const headings = runs.map(([first = '']) => first);
  for (const [index, run] of runs.entries()) {
    const [first = '', ...body] = run;
    const isInFront =
      sections.every(({ title }) => title === workTitle) && hanCount(body.join('')) < LONGEST_PREFACE;
    const opensChapter =
      isHeading(first) && !(isInFront && isContentsEntry(first, headings.slice(index + 1)));
    const [title, previous] = [opensChapter ? titleOf(first) : workTitle, sections.at(-1)];
    // A volume ends with its heading again, bare or followed by "end".
    if (previous && (title === previous.title || /[竟终]$/.test(title)))
      previous.lines.push(...carried, ...run);
    else if (hanCount(body.join('')) >= LEAST_BODY) sections.push({ title, lines: [...carried, ...run] });
    else {
      carried.push(...run);
      continue;
    }
    carried = [];
  }
  const last = sections.at(-1);
  last?.lines.push(...carried);
  return last ? sections : [{ title: workTitle, lines: carried }];
}

/** Cuts unmarked text at its numbered headings or, if that leaves it nearly whole, at its short lines. No line is lost. */
export function sectionsOf(lines: readonly string[], workTitle: string): Section[] {
  const sections = cutAt(isNumbered, lines, workTitle);
  const isNearlyWhole = sections.some(
    (section) => section.lines.join('').length > 0.9 * lines.join('').length,
  );
  return isNearlyWhole ? cutAt(isUnnumbered, lines, workTitle) : sections;
}
