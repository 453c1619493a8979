export { glossaryEntry, type GlossaryEntry } from './entries';
export { entriesIn, findTerms } from './find';
