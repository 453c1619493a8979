import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLanguage } from '../../helpers/i18n';
import { RequestStatus } from '../shell/RequestStatus';
import { ReaderView } from './Reader.view';
import { useReader } from './useReader';

export function Reader(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const language = useLanguage();
  const { work, page, request, turnTo } = useReader();
  if (page)
    return <ReaderView key={JSON.stringify(page.place)} page={page} request={request} turnTo={turnTo} />;
  return (
    <Screen title={work?.title[language] ?? ''}>
      <RequestStatus request={request} />
      {work && work.status !== 'ready' && (
        <EmptyState
          icon="book"
          title={t(`status.${work.status}`)}
          body={t(`statusBody.${work.status}`)}
          action={{ label: t('common:retry'), onPress: request.retry }}
        />
      )}
    </Screen>
  );
}
