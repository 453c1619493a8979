import type { Paraphrase } from '@astrology/contract/library';
import { entriesIn } from '@astrology/guide/glossary';
import { citedIn } from '@astrology/guide/library';
import { labelOf } from '@astrology/guide/terms';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuideText } from '../../../components/chat/GuideText';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { useLanguage } from '../../../helpers/i18n';
import { worksOf } from '../../../store/library/WorksStore';
import { useAccountStore } from '../../../store/useAccount';
import { FailureNotice } from '../../shell/FailureNotice';
import { useRequest } from '../../shell/useRequest';
import type { PlacedPassage } from '../selection';
import type { OpenPage } from '../useReader';

const GLOSSARY_NOTES = 3;

interface PassageNotesProps {
  page: OpenPage;
  placed: PlacedPassage;
}

function Note({ term, text }: { term: string; text: string }): ReactElement {
  return (
    <AppText size="small" tone="muted">
      <AppText size="label">{term}</AppText> {text}
    </AppText>
  );
}

function ModelParaphrase({ page: { work, place }, placed }: PassageNotesProps): ReactNode {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const works = useAccountStore(worksOf);
  const request = useRequest();
  const [fresh, setFresh] = useState<Paraphrase>();
  const paraphrase = fresh ?? placed.passage.paraphrases?.find((each) => each.language === language);
  if (paraphrase)
    return <Note term={t('paraphrasedBy', { model: paraphrase.model })} text={paraphrase.text} />;
  if (request.failure) return <FailureNotice failure={request.failure} onRetry={request.retry} />;
  const ask = (): void =>
    request.run(() => works.paraphrase({ ...place, passage: placed.index, language }).then(setFresh));
  return (
    work.canParaphrase && (
      <ActionButton kind="plain" label={t('paraphrase')} busy={request.isBusy} onPress={ask} />
    )
  );
}

/** What stands beside a passage: its rendering, or else notes on its words, and our own commentary where it is cited. */
export const PassageNotes = memo(function PassageNotes({ page, placed }: PassageNotesProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const { text, rendering, words } = placed.passage;
  const own = citedIn(page.work.id).filter(({ citation }) =>
    page.edition.cited.some(
      ({ phrase, chapter, passage }) =>
        phrase === citation.phrase && chapter === page.place.chapter && passage === placed.index,
    ),
  );
  return (
    <>
      {own.map(({ citation: { phrase }, commentary }) => (
        <Callout
          key={phrase}
          icon="feather"
          text={t('ownCommentary', { phrase, text: commentary[language] })}
        />
      ))}
      {rendering !== undefined && <GuideText text={rendering} />}
      {words && (
        <>
          {entriesIn(text)
            .slice(0, GLOSSARY_NOTES)
            .map(({ name, definition }) => (
              <Note key={name.zh} term={labelOf(name, language)} text={definition[language]} />
            ))}
          {words.map(({ word, pinyin, sense }) => (
            <Note key={word} term={`${word} ${pinyin}`} text={sense} />
          ))}
          <ModelParaphrase page={page} placed={placed} />
        </>
      )}
    </>
  );
});
