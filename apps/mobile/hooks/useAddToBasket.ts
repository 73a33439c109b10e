import { showItemName, type MenuItem } from '@arena/shared';
import { useEffect, useState } from 'react';
import { feel } from '../device/haptics';
import { changeQty } from '../stores/basket';
import { OFFLINE_TEXT } from '../stores/frame/failure';
import { useIsOffline } from '../stores/frame/network';
import type { Copy } from '../stores/frame/saved-copies';
import type { ShopFloor } from '../stores/shop';

const REMARK_MS = 6000;

/** Returns why not, or null once it is done. */
export type ChangeQty = (item: MenuItem, by: number) => string | null;

/** Changes quantities, with a passing remark when a limit is met or there is no signal. */
export function useAddToBasket({ data, failure }: Copy<ShopFloor>): { change: ChangeQty; remark?: string } {
  const offline = useIsOffline() || failure?.kind === 'offline';
  const [remark, setRemark] = useState<{ text: string }>();

  useEffect(() => {
    if (!remark) return;
    const timer = setTimeout(() => setRemark(undefined), REMARK_MS);
    return () => clearTimeout(timer);
  }, [remark]);

  const change: ChangeQty = (item, by) => {
    const problem = data ? changeQty(data.menu, item, by) : null;
    feel(problem ? 'warning' : 'tick');
    const text =
      problem ?? (offline && by > 0 && `${OFFLINE_TEXT}. ${showItemName(item)} is saved in your basket.`);
    setRemark(text ? { text } : undefined);
    return problem;
  };
  return { change, remark: remark?.text };
}
