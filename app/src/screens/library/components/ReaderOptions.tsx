import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Segments } from '../../../components/form/Segments';
import { Sheet } from '../../../components/layouts/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { useAppStores } from '../../../store/AppStoresProvider';
import { TEXT_SIZES, bookmarksOf } from '../../../store/library/BookmarkStore';
import { useAccountStore } from '../../../store/useAccount';
import type { PageTurning } from './ChapterStepper';

export const ReaderOptions = observer(function ReaderOptions({
  page,
  turnTo,
  onClose,
}: PageTurning & { onClose: () => void }) {
  const { t } = useTranslation('library');
  const { notices } = useAppStores();
  const bookmarks = useAccountStore(bookmarksOf);
  const { work, edition, place, chapter } = page;

  // Editions divide a work differently. Without a chapter of the same title, the same share of the way through will do.
  const switchTo = (id: typeof edition.id): void => {
    const titles = work.editions.find((each) => each.id === id)?.chapterTitles ?? [];
    const alike = Math.floor(((place.chapter + 0.5) * titles.length) / edition.chapterTitles.length);
    onClose();
    turnTo({
      edition: id,
      chapter: titles.includes(chapter.title) ? titles.indexOf(chapter.title) : place.chapter && alike,
    });
  };
  return (
    <Sheet title={t('options')} onClose={onClose}>
      <FieldFrame label={t('textSize')}>
        <Segments
          label={t('textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: value }))}
          value={bookmarks.textSize}
          onChange={(size) => notices.watch(bookmarks.resize(size))}
        />
      </FieldFrame>
      {work.editions.length > 1 && (
        <FieldFrame label={t('edition')} hint={t('editionHint')}>
          <Segments
            label={t('edition')}
            options={work.editions.map(({ id }) => ({ value: id, label: t(`editions.${id}`) }))}
            value={edition.id}
            onChange={switchTo}
          />
        </FieldFrame>
      )}
      <AppText size="small" tone="muted">
        {t('textNotes')}
      </AppText>
    </Sheet>
  );
});
