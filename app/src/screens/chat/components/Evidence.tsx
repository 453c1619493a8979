import type { EvidenceChip, ReplyDetails } from '@astrology/contract/reply';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ElementBars } from '../../../components/charts/ElementBars';
import { PeriodTimeline } from '../../../components/chat/PeriodTimeline';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Pill } from '../../../components/ui/Pill';
import { SPACE, themedStyles } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccountStore } from '../../../store/useAccount';

function Figure({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={useStyles().figure}>
      <AppText size="caption" tone="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** What a reply rests on. Anything about a person who has since been deleted is left out. */
export const Evidence = observer(function Evidence({ details }: { details: ReplyDetails }) {
  const { t } = useTranslation('chat', { keyPrefix: 'figures' });
  const navigation = useAppNavigation();
  const archive = useAccountStore(archiveOf);
  const { balances = [], timeline, evidence = [], citations = [], dateLink } = details;

  const isKnown = ({ personId }: { personId?: string }): boolean =>
    !personId || Boolean(archive.get(personId));
  const whose = (personId: string): { name?: string } => ({ name: archive.get(personId)?.name });
  const openChart = ({ chartId, personId = archive.self?.id }: EvidenceChip): void => {
    if (chartId) navigation.navigate('ChartDetail', { chartId });
    else if (personId) navigation.navigate('NatalChart', { personId });
  };

  const chips = [
    ...evidence
      .filter(isKnown)
      .map((chip, index) => <Pill key={index} label={chip.label} onPress={() => openChart(chip)} />),
    ...citations.map(({ label, ...citation }) => (
      <Pill
        key={label}
        icon="book-open"
        label={label}
        onPress={() => navigation.navigate('Reader', citation)}
      />
    )),
    dateLink && (
      <Pill
        key="dates"
        icon="calendar"
        label={t('dates')}
        onPress={() => navigation.navigate('DateSelection', dateLink)}
      />
    ),
  ];
  return (
    <>
      {balances.filter(isKnown).map(({ personId, shares, useful }) => (
        <Figure key={personId} title={t('balance', whose(personId))}>
          <ElementBars shares={shares} useful={useful} />
        </Figure>
      ))}
      {timeline && isKnown(timeline) && (
        <Figure title={t('timeline', whose(timeline.personId))}>
          <PeriodTimeline spans={timeline.spans} />
        </Figure>
      )}
      {chips.some(Boolean) && (
        <Figure title={t('evidence')}>
          <Row wraps>{chips}</Row>
        </Figure>
      )}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  figure: {
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
