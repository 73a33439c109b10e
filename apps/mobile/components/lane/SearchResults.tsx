import { COLLECTION_CODE_LENGTH, matchesCode, type LaneOrder, type LaneRef } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCodeLookup } from '../../stores/lane/orders';
import { searchFor } from '../../stores/lane/work';
import { COLUMN_WIDTH } from '../../theme';
import { Column, NothingHere, Spinner } from '..';
import { QueueCard } from './QueueCard';
import { QueueList } from './QueueList';

const action = { label: 'Back to the queue', onPress: () => searchFor('') };

function NotInQueue({ lane, code }: { lane: LaneRef; code: string }): ReactNode {
  const lookup = useCodeLookup(lane, code);
  const found = lookup?.found;
  if (lookup?.failure) {
    return (
      <NothingHere
        icon="cloud-offline-outline"
        title="Not in the saved queue"
        message="It may be new, another lane's, or already collected. It cannot be checked without a connection, so do not hand anything over."
        action={action}
      />
    );
  }
  if (lookup && !found) return <Spinner />;
  if (found?.match === 'here')
    return <QueueCard order={found.order} late={false} undoable={false} atCounter />;
  if (found?.match === 'elsewhere') {
    return (
      <NothingHere
        icon="arrow-redo-outline"
        title={`This order is for Lane ${found.laneCode}`}
        message={`Send the fan to ${found.outletName}.`}
        action={action}
      />
    );
  }
  return (
    <NothingHere
      icon="search-outline"
      title={found ? 'No paid order has this code' : 'No match in this queue'}
      message={
        found
          ? "Check the letters, and that the fan's ticket is for this event."
          : `Type all ${COLLECTION_CODE_LENGTH} characters of the collection code to check every lane.`
      }
      action={action}
    />
  );
}

interface Props {
  lane: LaneRef;
  code: string;
  orders: LaneOrder[];
}

export function SearchResults({ lane, code, orders }: Props): ReactNode {
  const exact = orders.filter((order) => order.collectionCode === code);
  return (
    <Column grow style={styles.column}>
      <QueueList
        atCounter
        orders={exact.length > 0 ? exact : orders.filter((order) => matchesCode(order, code))}
        empty={<NotInQueue lane={lane} code={code} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } });
