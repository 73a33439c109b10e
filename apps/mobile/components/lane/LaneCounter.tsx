import { tidyCode } from '@arena/shared';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLaneOrders } from '../../stores/lane/orders';
import { followQueue, refreshQueue, useLink, useQueue } from '../../stores/lane/queue';
import type { Station } from '../../stores/lane/station';
import { useCounter } from '../../stores/lane/work';
import { gap } from '../../theme';
import { Column, Loaded, Screen } from '..';
import { CodeEntry } from './CodeEntry';
import { IdCheckSheet } from './IdCheckSheet';
import { LaneNotices } from './LaneNotices';
import { LastTapBar } from './LastTapBar';
import { QueuePiles } from './QueuePiles';
import { SearchResults } from './SearchResults';

function Queue({ station }: { station: Station }): ReactNode {
  const orders = useLaneOrders();
  const code = tidyCode(useCounter((state) => state.search));
  const idCheckOrderId = useCounter((state) => state.idCheckOrderId);
  const idCheck = orders.find(({ id }) => id === idCheckOrderId);
  return (
    <Column grow style={styles.queue}>
      <LaneNotices station={station} atCounter={code !== ''} />
      <CodeEntry />
      {code !== '' && <SearchResults lane={station.lane} code={code} orders={orders} />}
      <QueuePiles orders={orders} hidden={code !== ''} />
      <LastTapBar orders={orders} />
      {idCheck && <IdCheckSheet order={idCheck} />}
    </Column>
  );
}

export function LaneCounter({ station }: { station: Station }): ReactNode {
  const data = useQueue((state) => state.copy ?? undefined);
  const failure = useLink((state) => state.failure);
  // The queue stops when the device sleeps.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => followQueue(station.lane), [station.lane]);
  return (
    <Screen scroll={false} wide>
      <Loaded quiet copy={{ data, failure, savedAt: undefined, refresh: refreshQueue }}>
        {() => <Queue station={station} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ queue: { marginTop: -gap.base } });
