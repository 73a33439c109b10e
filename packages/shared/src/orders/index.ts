export * from './by-key';
export * from './checkout';
export * from './order';
export * from './payment-page';
export * from './refund';
export * from './states';
