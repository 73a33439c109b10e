import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Station } from '../../stores/lane/station';
import { AppText } from '..';

const HEADER_BUTTONS_WIDTH = 140;

/** Names the event too, so that nobody works the wrong night. */
export function LaneTitle({ station }: { station: Station }): ReactNode {
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <View style={[styles.title, { maxWidth: useWindowDimensions().width - HEADER_BUTTONS_WIDTH }]}>
      <AppText variant="heading" role="heading" {...line}>
        Lane {station.laneCode} · {station.outletName}
      </AppText>
      <AppText variant="small" {...line}>
        {station.eventTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'center' } });
