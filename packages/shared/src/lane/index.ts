export * from './actions';
export * from './conflicts';
export * from './device-copy';
export * from './lanes';
export * from './queue';
export * from './rules';
