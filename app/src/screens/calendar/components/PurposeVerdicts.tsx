import type { AlmanacDay } from '@astrology/engine/almanac';
import { PURPOSES, judgeDay, type Purpose } from '@astrology/engine/dates';
import { PURPOSE_NAMES, explainDay, spiritsAgainst, spiritsFor } from '@astrology/guide/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TierBadge } from '../../../components/calendar/TierBadge';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../helpers/i18n';
import { VerdictSheet } from './VerdictSheet';

export function PurposeVerdicts({ day }: { day: AlmanacDay }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [opened, setOpened] = useState<Purpose | null>(null);
  const verdicts = PURPOSES.map((purpose) => ({ purpose, judged: judgeDay(day, purpose) }));
  const shown = verdicts.find(({ purpose }) => purpose === opened);
  return (
    <Section title={t('day.suits')}>
      <AppText size="small" tone="muted">
        {t('day.suitsHint')}
      </AppText>
      <Card flush>
        {verdicts.map(({ purpose, judged }) => (
          <ListRow
            key={purpose}
            title={PURPOSE_NAMES[purpose][language]}
            detail={(judged.tier === 'recommended' ? spiritsFor : spiritsAgainst)(judged)
              .slice(0, 2)
              .map((name) => name[language])
              .join(t('separator'))}
            trailing={<TierBadge tier={judged.tier} />}
            onPress={() => setOpened(purpose)}
          />
        ))}
      </Card>
      {shown && (
        <VerdictSheet
          title={PURPOSE_NAMES[shown.purpose][language]}
          day={shown.judged}
          reasons={explainDay(shown.judged, { purpose: shown.purpose, language, people: [] })}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
}
