import type { Chapter, Edition, WorkContents } from '@astrology/contract/library';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { currentLanguage } from '../../helpers/i18n';
import { useRouteParams } from '../../navigation/routes';
import { bookmarksOf, type ReadingPlace } from '../../store/library/BookmarkStore';
import { worksOf } from '../../store/library/WorksStore';
import { useAccountStore } from '../../store/useAccount';
import { useRequest, type TrackedRequest } from '../shell/useRequest';
import { openingPlace } from './openingPlace';

export interface OpenPage {
  work: WorkContents;
  edition: Edition;
  chapter: Chapter;
  place: ReadingPlace;
}

export interface ReaderState {
  work: WorkContents | null;
  page: OpenPage | null;
  request: TrackedRequest;
  turnTo: (place: Partial<ReadingPlace>) => void;
}

export function useReader(): ReaderState {
  const { workId, phrase } = useRouteParams<'Reader'>();
  const works = useAccountStore(worksOf);
  const bookmarks = useAccountStore(bookmarksOf);
  const request = useRequest();
  const [work, setWork] = useState<WorkContents | null>(null);
  const [page, setPage] = useState<OpenPage | null>(null);
  const wanted = useRef<ReadingPlace>(null);

  const show = useLatestCallback(async (contents: WorkContents, place: ReadingPlace) => {
    wanted.current = place;
    const chapter = await works.chapter(place);
    const edition = contents.editions.find(({ id }) => id === place.edition);
    if (!edition || wanted.current !== place) return;
    setPage({ work: contents, edition, chapter, place });
    bookmarks.mark(place);
  });

  const { run } = request;
  useEffect(
    () =>
      run(async () => {
        const [contents, bookmark] = await Promise.all([works.contents(workId), bookmarks.placeIn(workId)]);
        const place = openingPlace(contents, currentLanguage(), { phrase, bookmark });
        if (place) await show(contents, place);
        setWork(contents);
      }),
    [bookmarks, phrase, run, show, workId, works],
  );

  return {
    work: page?.work ?? work,
    page,
    request,
    turnTo: (place) => void (page && run(() => show(page.work, { ...page.place, passage: 0, ...place }))),
  };
}
