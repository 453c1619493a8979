import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { IconAction } from '../../components/ui/IconAction';
import { useLanguage } from '../../helpers/i18n';
import { useAccount } from '../../store/useAccount';
import { RequestStatus } from '../shell/RequestStatus';
import { ChapterPanes } from './components/ChapterPanes';
import { ChapterStepper } from './components/ChapterStepper';
import { ContentsSheet } from './components/ContentsSheet';
import { DownloadAction } from './components/DownloadAction';
import { ReaderOptions } from './components/ReaderOptions';
import { SelectionBar } from './components/SelectionBar';
import type { Sentence } from './selection';
import type { OpenPage, ReaderState } from './useReader';

type ReaderViewProps = Pick<ReaderState, 'request' | 'turnTo'> & { page: OpenPage };

export const ReaderView = observer(function ReaderView({ page, request, turnTo }: ReaderViewProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const { records } = useAccount();
  const [sheet, showSheet] = useState<'contents' | 'options' | null>(null);
  const [selected, select] = useState<Sentence | null>(null);
  const { work, place } = page;
  const highlights = records.highlights.list.filter(({ workId }) => workId === work.id);
  const marks = highlights.filter(
    ({ edition, chapter }) => edition === place.edition && chapter === place.chapter,
  );
  const sheetProps = { page, turnTo, onClose: () => showSheet(null) };
  return (
    <Screen
      scrolls={false}
      title={work.title[language]}
      actions={
        <>
          <DownloadAction workId={work.id} />
          <IconAction icon="type" label={t('options')} onPress={() => showSheet('options')} />
          <IconAction icon="list" label={t('contents')} onPress={() => showSheet('contents')} />
        </>
      }
      footer={
        <>
          <RequestStatus request={request} />
          {selected ? (
            <SelectionBar
              key={selected.start}
              page={page}
              sentence={selected}
              marks={marks}
              onDone={() => select(null)}
            />
          ) : (
            <ChapterStepper page={page} turnTo={turnTo} />
          )}
        </>
      }
    >
      <ChapterPanes page={page} marks={marks} selected={selected} onSelect={select} />
      {sheet === 'contents' && <ContentsSheet {...sheetProps} highlights={highlights} />}
      {sheet === 'options' && <ReaderOptions {...sheetProps} />}
    </Screen>
  );
});
