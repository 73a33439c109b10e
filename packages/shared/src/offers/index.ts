export * from './apply-deals';
export * from './deal';
