import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@astrology/contract/primitives';
import { referralFeaturesOf } from '@astrology/guide/safety';
import { intentFeaturesOf } from '@astrology/guide/understanding';
import { globSync } from 'tinyglobby';
import type { Example } from './train';

/** The messages are model-written and model-labelled. A line `# label` opens each group. */
function examplesIn(name: string, featuresOf: (text: string) => string[]): Example[] {
  return LANGUAGES.flatMap((language) =>
    readFileSync(new URL(`messages/${name}.${language}.txt`, import.meta.url), 'utf8')
      .split(/^# /m)
      .flatMap((group) => {
        const [label = '', ...texts] = group.trim().split('\n');
        return texts.map((text) => ({ label, features: featuresOf(text) }));
      }),
  );
}

interface Message {
  text: string;
  referral?: string | null;
}

/** Our own regression cases. A turn's referral may be carried from the one before, so only turns with none count. */
function fixtureExamples(): Example[] {
  const read = <File>(name: string): File[] =>
    globSync(`tools/eval/fixtures/*/${name}.json`)
      .sort()
      .map((path) => JSON.parse(readFileSync(path, 'utf8')) as File);
  const turns = read<{ cases: { turns: { text: string; expect: Omit<Message, 'text'> }[] }[] }>('dialogues')
    .flatMap(({ cases }) => cases.flatMap((each) => each.turns))
    .map(({ text, expect }) => ({ ...expect, text }));
  return [
    ...read<{ cases: Message[] }>('safety').flatMap(({ cases }) => cases),
    ...turns.filter(({ referral }) => !referral),
  ].map(({ text, referral }) => ({ label: referral ?? 'none', features: referralFeaturesOf(text) }));
}

export const intentExamples = (): Example[] => examplesIn('intents', intentFeaturesOf);

export const referralExamples = (): Example[] => [
  ...examplesIn('referrals', referralFeaturesOf),
  ...examplesIn('intents', referralFeaturesOf).map((example) => ({ ...example, label: 'none' })),
  ...fixtureExamples(),
];
