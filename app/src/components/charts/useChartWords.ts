import type { Bilingual, Language } from '@astrology/contract/primitives';
import { labelOf } from '@astrology/guide/terms';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../helpers/i18n';

interface ChartWords {
  t: TFunction<'charts'>;
  language: Language;
  /** Terms as they are shown, in a list if there are several. */
  label: (...names: Bilingual[]) => string;
  list: (items: string[]) => string;
}

export function useChartWords(): ChartWords {
  const { t } = useTranslation('charts');
  const language = useLanguage();
  const list = (items: string[]): string => items.join(language === 'zh' ? '、' : ', ') || t('board.none');
  return { t, language, list, label: (...names) => list(names.map((name) => labelOf(name, language))) };
}
