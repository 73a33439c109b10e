import { useLayoutEffect, type ReactNode } from 'react';
import { LaneChooser } from '../../components/lane/LaneChooser';
import { LaneCounter } from '../../components/lane/LaneCounter';
import { LaneOptions } from '../../components/lane/LaneOptions';
import { LaneTitle } from '../../components/lane/LaneTitle';
import { StaffOnly } from '../../components/lane/StaffOnly';
import type { ScreenProps } from '../../navigation/types';
import { useStation } from '../../stores/lane/station';

export function LaneScreen({ navigation }: ScreenProps<'Lane'>): ReactNode {
  const station = useStation((state) => state.station);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: station ? () => <LaneTitle station={station} /> : 'Lanes',
      headerRight: () => station && <LaneOptions station={station} />,
    });
  }, [navigation, station]);

  return <StaffOnly>{station ? <LaneCounter station={station} /> : <LaneChooser />}</StaffOnly>;
}
