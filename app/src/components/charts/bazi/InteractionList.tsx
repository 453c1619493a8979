import type { BaziPlace } from '@astrology/contract/chart';
import type { Interaction } from '@astrology/engine/bazi';
import { cyclic } from '@astrology/engine/ganzhi';
import { BAZI_PLACE_NAMES } from '@astrology/guide/systems';
import { ELEMENT_NAMES, baziTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { FactList } from '../FactList';
import { useChartWords } from '../useChartWords';

export function InteractionList({ interactions }: { interactions: Interaction<BaziPlace>[] }): ReactElement {
  const { t, language, label } = useChartWords();
  if (interactions.length === 0)
    return (
      <AppText size="small" tone="muted">
        {t('bazi.noInteractions')}
      </AppText>
    );
  return (
    <FactList
      facts={interactions.map(({ kind, places, signs, element }) => {
        const members = label(
          ...places.map((place, index) => {
            const [name, sign] = [BAZI_PLACE_NAMES[place], cyclic(signs, index)];
            return { en: name.en, zh: language === 'zh' ? name.zh + sign : sign };
          }),
        );
        return [
          label(baziTermName(kind)),
          element ? `${members} → ${ELEMENT_NAMES[element][language]}` : members,
        ];
      })}
    />
  );
}
