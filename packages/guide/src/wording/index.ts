export * from './markdown';
export * from './planForPrompt';
export * from './writeReply';
