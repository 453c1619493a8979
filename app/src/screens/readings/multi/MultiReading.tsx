import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { CrisisHelp } from '../../../components/chat/CrisisHelp';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/layouts/Screen';
import { PersonPicker } from '../../../components/people/PersonPicker';
import { PlacePicker } from '../../../components/people/PlacePicker';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import { multiReadingsOf } from '../../../store/readings/MultiReadingStore';
import { useAccountStore } from '../../../store/useAccount';
import { FailureNotice } from '../../shell/FailureNotice';
import { SavedResults } from '../SavedResults';
import { useMultiReading } from './useMultiReading';

export const MultiReading = observer(function MultiReading() {
  const { t } = useTranslation(['readings', 'charts']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { people } = useAccountStore(archiveOf);
  const { saved } = useAccountStore(multiReadingsOf);
  const { form, request, needsHelp, discardDialog, onPlace, onSubmit } = useMultiReading();
  return (
    <Screen
      title={t('multi.title')}
      footer={
        <>
          {request.failure && <FailureNotice failure={request.failure} />}
          <ActionButton label={t('multi.submit')} busy={request.isBusy} onPress={onSubmit} />
        </>
      }
    >
      <AppText tone="muted">{t('multi.intro')}</AppText>
      <TextField
        multiline
        control={form.control}
        name="question"
        label={t('charts:form.question')}
        placeholder={t('charts:form.questionExample')}
      />
      {needsHelp && (
        <Card>
          <CrisisHelp language={language} />
        </Card>
      )}
      <PersonPicker
        label={t('multi.person')}
        people={people}
        personId={form.watch('personId')}
        onPick={({ id }) => form.setValue('personId', id)}
        onAdd={() => navigation.navigate('PersonEditor', {})}
      />
      <PlacePicker
        label={t('charts:form.place')}
        hint={t('charts:form.placeHint')}
        value={form.watch('place')}
        error={form.formState.errors.place?.message}
        onChange={onPlace}
      />
      <SavedResults
        results={saved.map((reading) => ({ ...reading, title: reading.question }))}
        onOpen={(readingId) => navigation.navigate('MultiResult', { readingId })}
      />
      {discardDialog}
    </Screen>
  );
});
