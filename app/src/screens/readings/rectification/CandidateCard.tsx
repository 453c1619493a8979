import type { HourCandidate, Tie } from '@astrology/engine/rectification';
import { palaceTerm, ziweiTerm } from '@astrology/guide/systems';
import { labelOf } from '@astrology/guide/terms';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ScoreBar } from '../../../components/ui/ScoreBar';
import { useLanguage } from '../../../helpers/i18n';
import { eventName } from './eventForm';

interface CandidateCardProps extends PropsWithChildren {
  name: string;
  candidate: HourCandidate;
}

export function CandidateCard({
  name,
  candidate: { fit, support },
  children,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation('readings', { keyPrefix: 'hour.ties' });
  const language = useLanguage();
  const wordTie = ({ kind, palace, isOpposite }: Tie): string => {
    if (kind === 'combines' || kind === 'clashes' || kind === 'god') return t(kind);
    return t(isOpposite ? 'faces' : 'meets', {
      visitor:
        kind === 'decade' || kind === 'year'
          ? t(kind)
          : t('turn', { turn: labelOf(ziweiTerm(kind).name, language) }),
      palace: palace && labelOf(palaceTerm(palace).name, language),
    });
  };
  return (
    <Card>
      <ScoreBar label={name} score={fit} />
      {support.map(({ ties, ...event }) => (
        <AppText key={eventName(event)} size="small">
          <AppText size="label">{t('lead', { event: eventName(event) })}</AppText>
          {ties.map(wordTie).join(t('separator'))}
        </AppText>
      ))}
      {support.length === 0 && (
        <AppText size="small" tone="muted">
          {t('none')}
        </AppText>
      )}
      {children}
    </Card>
  );
}
