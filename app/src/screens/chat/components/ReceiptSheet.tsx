import type { Receipt } from '@astrology/contract/conversation';
import { kinLabel } from '@astrology/guide/mentions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/layouts/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';

interface ReceiptSheetProps {
  receipt: Receipt | null;
  model: string | null;
  onClose: () => void;
}

function SentPerson({ person }: { person: Receipt['people'][number] }): ReactElement {
  const { t } = useTranslation(['chat', 'people']);
  const language = useLanguage();
  const { gender, pillars } = person.chart;
  const facts = [
    kinLabel({ ...person, gender })[language],
    t(`people:gender.${gender}`),
    formatDate(person.birthDate, language),
    ...person.aliases,
  ];
  return (
    <Card>
      <AppText size="heading">{person.name}</AppText>
      <AppText size="small" tone="muted">
        {facts.join(' · ')}
      </AppText>
      <AppText serif size="title">
        {[pillars.year, pillars.month, pillars.day, pillars.hour].filter(Boolean).join('  ')}
      </AppText>
    </Card>
  );
}

export function ReceiptSheet({ receipt, model, onClose }: ReceiptSheetProps): ReactElement {
  const { t } = useTranslation('chat', { keyPrefix: 'receipt' });
  const language = useLanguage();
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <AppText tone="muted">
        {receipt ? t('intro', { today: formatDate(receipt.today, language) }) : t('erased')}
      </AppText>
      {receipt?.people.map((person) => (
        <SentPerson key={person.id} person={person} />
      ))}
      {receipt?.attachment && <AppText tone="muted">{t(`attachments.${receipt.attachment}`)}</AppText>}
      {model && <AppText tone="muted">{t('model', { model })}</AppText>}
      <Callout tone="good" icon="shield" text={t('never')} />
    </Sheet>
  );
}
