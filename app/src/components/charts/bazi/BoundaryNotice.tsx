import { BOUNDARY_MINUTES, placedPillars, type Boundary } from '@astrology/engine/bazi';
import type { NatalPillars } from '@astrology/engine/ganzhi';
import { POSITION_NAMES, pillarName, solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/Callout';
import { useChartWords } from '../useChartWords';

export function BoundaryNotice({
  term,
  otherwise,
  pillars,
}: Boundary & { pillars: NatalPillars }): ReactElement {
  const { t, language, label, list } = useChartWords();
  const others = placedPillars(otherwise)
    .filter(({ place, pillar }) => pillars[place] !== pillar)
    .map(
      ({ place, pillar }) => `${POSITION_NAMES[place][language].toLowerCase()} ${label(pillarName(pillar))}`,
    );
  const values = { minutes: BOUNDARY_MINUTES, pillars: list(others) };
  const text = term
    ? t(pillars.hour ? 'bazi.nearTerm' : 'bazi.termThatDay', { ...values, term: label(solarTermName(term)) })
    : t('bazi.nearHour', values);
  return <Callout tone="caution" text={text} />;
}
