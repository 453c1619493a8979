export { glossaryEntry, type GlossaryEntry } from './entries';
export { findTerms } from './find';
