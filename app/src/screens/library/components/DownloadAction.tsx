import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconAction } from '../../../components/ui/IconAction';
import { useAppStores } from '../../../store/AppStoresProvider';
import { worksOf } from '../../../store/library/WorksStore';
import { useAccountStore } from '../../../store/useAccount';

export const DownloadAction = observer(function DownloadAction({ workId }: { workId: string }) {
  const { t } = useTranslation('library', { keyPrefix: 'download' });
  const { notices } = useAppStores();
  const works = useAccountStore(worksOf);
  const [isAsking, setAsking] = useState(false);
  const share = works.progress.get(workId);

  if (share !== undefined) {
    const percent = Math.round(100 * share);
    return (
      <AppText role="progressbar" aria-label={t('start')} aria-valuenow={percent} size="label" tone="primary">
        {percent}%
      </AppText>
    );
  }
  if (!works.downloaded.has(workId)) {
    const download = (): void =>
      notices.watch(
        works.download(workId).then(() => notices.show(t('done'))),
        t('failed'),
      );
    return <IconAction icon="download" label={t('start')} onPress={download} />;
  }
  const remove = (): void => {
    setAsking(false);
    notices.watch(works.remove(workId));
  };
  return (
    <>
      <IconAction icon="check-circle" tone="good" label={t('remove')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('remove')}
          body={t('removeBody')}
          confirmLabel={t('confirm')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
});
