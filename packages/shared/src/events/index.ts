export * from './listing';
export * from './staff';
export * from './accent';
export * from './night';
export * from './shift';
