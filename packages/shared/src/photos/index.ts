export * from './moderation';
export * from './photo';
export * from './safety';
export * from './wall';
