import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layouts/Section';
import { ActionButton } from '../../components/ui/ActionButton';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { formatRecency } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';

const PAGE = 20;

interface SavedResultsProps {
  results: { id: string; title: string; createdAt: string }[];
  onOpen: (id: string) => void;
}

export function SavedResults({ results, onOpen }: SavedResultsProps): ReactNode {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const [shown, setShown] = useState(PAGE);
  if (results.length === 0) return null;
  return (
    <Section title={t('saved')}>
      <Card flush>
        {results.slice(0, shown).map(({ id, title, createdAt }) => (
          <ListRow
            key={id}
            title={title}
            detail={formatRecency(createdAt, language)}
            onPress={() => onOpen(id)}
          />
        ))}
      </Card>
      {results.length > shown && (
        <ActionButton kind="plain" label={t('older')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
