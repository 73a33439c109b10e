import type { Routes } from '../types';

const Blank = (): null => null;

export type OrderingParams = {
  Basket: undefined;
  CheckoutOutcome: { checkoutId: string };
  OrderStatus: { orderId: string };
};

export const orderingRoutes: Routes<OrderingParams> = {
  Basket: { component: Blank, path: 'basket', options: { title: 'Basket' } },
  CheckoutOutcome: { component: Blank, path: 'checkout/:checkoutId', options: { title: 'Payment' } },
  OrderStatus: { component: Blank, path: 'orders/:orderId', options: { title: 'Your order' } },
};
