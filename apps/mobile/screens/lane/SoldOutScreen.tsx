import type { LaneItem, LaneRef } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Column,
  FailureNotice,
  Field,
  ListRow,
  Loaded,
  NothingHere,
  Screen,
  Section,
} from '../../components';
import { LaneChooser } from '../../components/lane/LaneChooser';
import { StaffOnly } from '../../components/lane/StaffOnly';
import { useAction } from '../../hooks/useAction';
import { laneItems, setSoldOut } from '../../stores/lane/outlet';
import { useStation, type Station } from '../../stores/lane/station';

const REFRESH_MS = 10_000;

function ItemRow({ lane, item }: { lane: LaneRef; item: LaneItem }): ReactNode {
  const toggle = useAction(() => setSoldOut(lane, item.id, !item.soldOut));
  const label = item.soldOut ? 'Put on sale' : 'Mark sold out';
  return (
    <>
      <ListRow
        title={item.name}
        stripe={item.soldOut ? 'bad' : undefined}
        detail={item.stockLeft === null || item.soldOut ? undefined : `${item.stockLeft} left`}
        end={
          <Button
            compact
            kind={item.soldOut ? 'primary' : 'secondary'}
            label={label}
            aria-label={`${label}: ${item.name}`}
            busy={toggle.busy}
            onPress={toggle.run}
          />
        }
      >
        {item.soldOut && <AppText ink="bad">Sold out</AppText>}
      </ListRow>
      <FailureNotice failure={toggle.failure} />
    </>
  );
}

function ItemSections({ lane, items }: { lane: LaneRef; items: LaneItem[] }): ReactNode {
  if (items.length === 0)
    return <NothingHere icon="search-outline" title="No such item" message="Try fewer letters." />;
  return [...new Set(items.map((item) => item.section))].map((section) => (
    <Section key={section} label={section}>
      {items
        .filter((item) => item.section === section)
        .map((item) => (
          <ItemRow key={item.id} lane={lane} item={item} />
        ))}
    </Section>
  ));
}

function OutletItems({ station: { lane, outletName } }: { station: Station }): ReactNode {
  const copy = laneItems.useCopy({ params: lane }, { everyMs: REFRESH_MS });
  const [search, setSearch] = useState('');
  const wanted = (item: LaneItem): boolean => item.name.toLowerCase().includes(search.trim().toLowerCase());
  return (
    <Screen onRefresh={copy.refresh}>
      <Column>
        <Field
          label="Find an item"
          hideLabel
          icon="search"
          placeholder="Find an item"
          value={search}
          onChangeText={setSearch}
        />
        <AppText ink="meta">
          For {outletName}, at this event only. Orders already paid for are not changed.
        </AppText>
      </Column>
      <Loaded
        copy={copy}
        empty={{
          icon: 'fast-food-outline',
          title: 'Nothing is on sale here',
          message: 'A manager adds items in the staff console.',
        }}
      >
        {(items) => <ItemSections lane={lane} items={items.filter(wanted)} />}
      </Loaded>
    </Screen>
  );
}

export function SoldOutScreen(): ReactNode {
  const station = useStation((state) => state.station);
  return <StaffOnly>{station ? <OutletItems station={station} /> : <LaneChooser />}</StaffOnly>;
}
