import {
  abandonCheckout,
  cancelMyOrder,
  DONE,
  getCheckout,
  getCheckoutByKey,
  getMenu,
  getOrder,
  listCreditHistory,
  listPastOrders,
  payCheckout,
  placeCheckout,
  refundAsEditor,
  retryFailedRefund,
  watchOrders,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { creditHistory } from '../services/credit/ledger';
import { checkOut } from '../services/orders/checkout';
import { cancelOwnOrder } from '../services/orders/fan-cancel';
import {
  abandonOwnCheckout,
  ownCheckout,
  ownCheckoutByKey,
  ownOrder,
  pastOrders,
  watchOwnOrders,
} from '../services/orders/own-orders';
import { refundOrder } from '../services/orders/refund-order';
import { payWithToken } from '../services/payments/settle-checkout';
import { retryRefund } from '../services/payments/settle-refund';
import { readMenu } from '../services/shop/menu';

export function ordersRoutes({ arena, serve, serveShared }: Edge): void {
  serveShared(getMenu, ({ params }) => readMenu(arena, params.eventId));

  serve(placeCheckout, ({ actor, body }) => checkOut(arena, actor.id, body));
  serve(getCheckout, ({ actor, params }) => ownCheckout(arena, actor.id, params.id));
  serve(getCheckoutByKey, ({ actor, params }) => ownCheckoutByKey(arena, actor.id, params.key));
  serve(abandonCheckout, ({ actor, params }) => abandonOwnCheckout(arena, actor.id, params.id));
  serve(payCheckout, ({ params, body }) => payWithToken(arena, params.id, params.secret, body.token));

  serve(getOrder, ({ actor, params }) => ownOrder(arena, actor.id, params.id));
  serve(watchOrders, ({ actor, query }) => watchOwnOrders(arena, actor.id, query.seen));
  serve(listPastOrders, ({ actor, query }) => pastOrders(arena, actor.id, query.after));
  serve(cancelMyOrder, ({ actor, params }) => cancelOwnOrder(arena, actor.id, params.id));
  serve(listCreditHistory, ({ actor, query }) => creditHistory(arena, actor.id, query.after));

  serve(refundAsEditor, ({ actor, params, body }) =>
    refundOrder(arena, params.id, { ...body, actorId: actor.id }),
  );
  serve(retryFailedRefund, ({ actor, params }) => retryRefund(arena, actor.id, params.id).then(() => DONE));
}
