import { boardPath } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { onServer } from '../../config/settings';
import { useAction } from '../../hooks/useAction';
import { setPaused } from '../../stores/lane/outlet';
import { useQueue } from '../../stores/lane/queue';
import { leaveLane, type Station } from '../../stores/lane/station';
import { Button, Column, FailureNotice, IconButton, ListRow, Sheet } from '..';

function OptionsSheet({ station, onClose }: { station: Station; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const paused = useQueue((state) => state.copy?.head.paused ?? false);
  const pause = useAction(() => setPaused(station.lane, !paused).then(onClose));
  const closing = (then: () => unknown) => (): void => {
    onClose();
    then();
  };
  const footer = (
    <>
      <FailureNotice failure={pause.failure} />
      <Button
        kind={paused ? 'primary' : 'secondary'}
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume new orders' : 'Pause new orders'}
        busy={pause.busy}
        onPress={pause.run}
      />
    </>
  );
  return (
    <Sheet title={`Lane ${station.laneCode}: ${station.outletName}`} onClose={onClose} footer={footer}>
      <Column>
        <ListRow
          icon="remove-circle-outline"
          title="Sold out"
          detail="Take an item off sale for this event"
          onPress={closing(() => navigation.navigate('SoldOut'))}
        />
        <ListRow
          icon="tv-outline"
          title="Collection board"
          detail="For a screen above the lane"
          onPress={() => openBrowserAsync(onServer(boardPath(station.lane)))}
        />
        <ListRow
          icon="swap-horizontal"
          title="Change lane or event"
          detail={station.eventTitle}
          onPress={closing(leaveLane)}
        />
      </Column>
    </Sheet>
  );
}

export function LaneOptions({ station }: { station: Station }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="options-outline" label="Lane options" onPress={() => setOpen(true)} />
      {open && <OptionsSheet station={station} onClose={() => setOpen(false)} />}
    </>
  );
}
