export * from './claimChecker';
export type { ClaimFault, ClaimSubject } from './types';
