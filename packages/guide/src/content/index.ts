export { CLASSIC_IDEAS } from './classics';
export type { ClassicIdea } from './classics/idea';
