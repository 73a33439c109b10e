export * from './audit';
export * from './orders';
export * from './people';
export * from './report';
export * from './tonight';
