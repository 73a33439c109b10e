export * from './editing';
export * from './playing';
export * from './rules';
