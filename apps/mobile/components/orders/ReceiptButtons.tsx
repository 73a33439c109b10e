import type { Order } from '@arena/shared';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shareLink } from '../../device/share-link';
import { useAction } from '../../hooks/useAction';
import { fetchReceiptAddress } from '../../stores/orders';
import { Button, FailureNotice, Notice, Row } from '..';

/** The receipt is a page on the server, which is also where it is printed from. */
export function ReceiptButtons({ order }: { order: Order }): ReactNode {
  const [copied, setCopied] = useState(false);
  const open = useAction(async () => openBrowserAsync(await fetchReceiptAddress(order.id)));
  const share = useAction(async () => {
    const how = await shareLink(`Receipt for order ${order.orderCode}`, await fetchReceiptAddress(order.id));
    setCopied(how === 'copied');
  });
  return (
    <>
      <Row>
        <Button
          kind="secondary"
          icon="receipt-outline"
          label="Receipt"
          busy={open.busy}
          onPress={open.run}
          style={styles.half}
        />
        <Button
          kind="secondary"
          icon="share-outline"
          label="Share"
          aria-label="Share receipt"
          busy={share.busy}
          onPress={share.run}
          style={styles.half}
        />
      </Row>
      <FailureNotice failure={open.failure ?? share.failure} />
      {copied && <Notice tone="good" text="The receipt’s link has been copied." />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
