import type { Highlight } from '@astrology/contract/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Sheet } from '../../../components/layouts/Sheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/ListRow';
import { TextTabs } from '../../../components/ui/TextTabs';
import type { PageTurning } from './ChapterStepper';

const LISTS = ['chapters', 'highlights'] as const;

interface ContentsSheetProps extends PageTurning {
  highlights: Highlight[];
  onClose: () => void;
}

export function ContentsSheet({
  page: { work, edition, place },
  turnTo,
  highlights,
  onClose,
}: ContentsSheetProps): ReactElement {
  const { t } = useTranslation('library');
  const [list, setList] = useState<(typeof LISTS)[number]>('chapters');
  const chapters = edition.chapterTitles.map((title, chapter) => ({
    title,
    detail: '',
    edition: edition.id,
    chapter,
  }));
  const marked = work.editions.flatMap(({ id, chapterTitles }) =>
    highlights
      .filter((each) => each.edition === id)
      .sort((a, b) => a.chapter - b.chapter || a.start - b.start)
      .map(({ text, chapter }) => ({
        title: text,
        detail: `${chapterTitles[chapter]} · ${t(`editions.${id}`)}`,
        edition: id,
        chapter,
      })),
  );
  return (
    <Sheet tall title={t('contents')} onClose={onClose}>
      <TextTabs
        label={t('contents')}
        options={LISTS.map((value) => ({ value, label: t(value) }))}
        value={list}
        onChange={setList}
      />
      <FlatList
        data={list === 'chapters' ? chapters : marked}
        ListEmptyComponent={<EmptyState icon="edit-3" title={t('noHighlights')} body={t('selectHint')} />}
        renderItem={({ item: { title, detail, ...target } }) => (
          <ListRow
            title={title}
            detail={detail}
            tone={list === 'chapters' && target.chapter === place.chapter ? 'primary' : 'text'}
            onPress={() => {
              onClose();
              turnTo(target);
            }}
          />
        )}
      />
    </Sheet>
  );
}
