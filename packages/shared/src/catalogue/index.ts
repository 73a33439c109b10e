export * from './records';
export * from './event-range';
export * from './slot-changes';
export * from './menu-import';
