import { pinyin } from 'pinyin-pro';

const PEOPLES =
  '蒙古|回|藏|维吾尔|苗|彝|壮|布依|朝鲜|满|侗|瑶|白|土家|哈尼|哈萨克|傣|黎|傈僳|佤|畲|拉祜|水|东乡|纳西|景颇|柯尔克孜|土|达斡尔|仫佬|羌|布朗|撒拉|毛南|仡佬|锡伯|普米|塔吉克|怒|独龙|保安|裕固|各';
const AUTONOMOUS = `(?:(?:${PEOPLES})族|蒙古|维吾尔|哈萨克|柯尔克孜|锡伯|塔吉克|族)*自治[区州县旗]`;
const RANKED_NAME = new RegExp(`^(.{2,}?)(?:${AUTONOMOUS}|地区|新区|林区|特区|[省市区县盟旗])$`);

/** The name that people say: 延边朝鲜族自治州 is 延边, while 环县 keeps its 县. */
export const shortName = (official: string): string => RANKED_NAME.exec(official)?.[1] ?? official;

export function romanised(han: string): string {
  const spelled = pinyin(han, { toneType: 'none' })
    .replace(/ (?=[aeo])/g, "'")
    .replaceAll(' ', '');
  return spelled.charAt(0).toUpperCase() + spelled.slice(1);
}

/** Every way to spell the name, since place names keep rare readings: 六安 is Lu'an. */
export function spellings(han: string): string[] {
  return [...han].reduce(
    (starts, character) => {
      const readings = pinyin(character, { toneType: 'none', multiple: true, type: 'array' });
      return starts.flatMap((start) => readings.map((reading) => start + reading.replace('ü', 'u')));
    },
    [''],
  );
}

export function commonest(values: readonly string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
