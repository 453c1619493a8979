export * from './help';
export * from './referral';
