import { signedInOnly } from '../../components/account/SignedInOnly';
import { ContactDetailsScreen } from '../../screens/account/ContactDetailsScreen';
import { CreditScreen } from '../../screens/account/CreditScreen';
import { EmailScreen } from '../../screens/account/EmailScreen';
import { BasketScreen } from '../../screens/basket/BasketScreen';
import { CheckoutOutcomeScreen } from '../../screens/basket/CheckoutOutcomeScreen';
import { OrderStatusScreen } from '../../screens/orders/OrderStatusScreen';
import { PastOrdersScreen } from '../../screens/orders/PastOrdersScreen';
import type { Routes } from '../types';

export type OrderingParams = {
  Basket: undefined;
  CheckoutOutcome: { checkoutId: string };
  OrderStatus: { orderId: string };
  PastOrders: undefined;
  Credit: undefined;
  ContactDetails: undefined;
  Email: undefined;
};

export const orderingRoutes: Routes<OrderingParams> = {
  Basket: { component: BasketScreen, path: 'basket', options: { title: 'Basket' } },
  CheckoutOutcome: {
    component: signedInOnly(CheckoutOutcomeScreen),
    path: 'checkout/:checkoutId',
    options: { title: 'Payment' },
  },
  OrderStatus: {
    component: signedInOnly(OrderStatusScreen),
    path: 'orders/:orderId',
    options: { title: 'Your order' },
  },
  PastOrders: {
    component: signedInOnly(PastOrdersScreen),
    path: 'orders',
    options: { title: 'Orders and receipts' },
  },
  Credit: { component: signedInOnly(CreditScreen), path: 'account/credit', options: { title: 'Credit' } },
  ContactDetails: {
    component: signedInOnly(ContactDetailsScreen),
    path: 'account/details',
    options: { title: 'Name and phone' },
  },
  Email: { component: signedInOnly(EmailScreen), path: 'account/email', options: { title: 'Email' } },
};
