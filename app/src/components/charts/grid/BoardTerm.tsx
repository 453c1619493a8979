import type { Bilingual } from '@astrology/contract/primitives';
import type { ReactElement } from 'react';
import type { Tone } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';
import { BoardText } from './BoardGrid';

/** A term in a narrow cell: in English its meaning, with the characters beneath. */
export function BoardTerm({ name, tone }: { name: Bilingual; tone?: Tone }): ReactElement {
  if (useLanguage() === 'zh')
    return (
      <BoardText size="small" tone={tone}>
        {name.zh}
      </BoardText>
    );
  return <BoardText tone={tone}>{`${name.en}\n${name.zh}`}</BoardText>;
}
