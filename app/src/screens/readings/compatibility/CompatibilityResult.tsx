import { dimensionName } from '@astrology/guide/terms';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { Section } from '../../../components/layouts/Section';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScoreBar } from '../../../components/ui/ScoreBar';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { useAppStores } from '../../../store/AppStoresProvider';
import { archiveOf } from '../../../store/ArchiveStore';
import { compatibilityOf } from '../../../store/readings/CompatibilityStore';
import { useAccountStore } from '../../../store/useAccount';
import { usePairName } from './usePairName';

export const CompatibilityResult = observer(function CompatibilityResult() {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { notices } = useAppStores();
  const { self } = useAccountStore(archiveOf);
  const results = useAccountStore(compatibilityOf);
  const pairName = usePairName();
  const { resultId } = useRouteParams<'CompatibilityResult'>();
  const result = results.saved.find(({ id }) => id === resultId);
  if (!result) {
    return (
      <Screen title={t('pair.title')}>
        <EmptyState icon="heart" title={t('gone')} />
      </Screen>
    );
  }

  const personIds = [result.personAId, result.personBId].filter((id) => id !== self?.id);
  const draft = personIds.length > 1 ? t('pair.askOfOthers', { names: pairName(result) }) : t('pair.askOfUs');
  const ask = (): void => navigation.push('Conversation', { opening: { personIds, draft } });
  const remove = (): void => notices.watch(results.remove(resultId).then(() => navigation.goBack()));
  return (
    <Screen
      title={pairName(result)}
      footer={<ActionButton icon="message-circle" label={t('pair.ask')} onPress={ask} />}
    >
      <Card role="article">
        <AppText size="headline" tone="primary">
          {t('pair.overall', { score: result.overall })}
        </AppText>
        <AppText>{result.summary}</AppText>
      </Card>
      <Section title={t('pair.dimensions')}>
        {result.dimensions.map(({ key, score, text }) => (
          <Card key={key}>
            <ScoreBar label={dimensionName(key, result.isRomantic)[language]} score={score} />
            <AppText size="small">{text}</AppText>
          </Card>
        ))}
      </Section>
      <AppText size="small" tone="muted">
        {t('pair.method')}
      </AppText>
      <ActionButton kind="danger" label={t('pair.remove')} onPress={remove} />
    </Screen>
  );
});
