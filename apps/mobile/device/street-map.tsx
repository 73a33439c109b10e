import type { Venue } from '@arena/shared';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { corner, palette } from '../theme';

const ABOUT_A_KILOMETRE = 0.01;

/** Google's map crashes the app when it is drawn in a build that has no key. */
function hasKey(): boolean {
  const plugin = Constants.expoConfig?.plugins?.find((entry) => entry[0] === 'react-native-maps');
  return Boolean(plugin?.[1]?.[`${Platform.OS}GoogleMapsApiKey`]);
}

/** The venue on Google's tiles, for looking at only. Draws nothing without a key. */
export function StreetMap({ venue }: { venue: Venue }): ReactNode {
  if (!hasKey()) return null;
  const place = { latitude: venue.lat, longitude: venue.lng };
  return (
    <View role="img" aria-label={`${venue.name} on a street map`} style={styles.frame}>
      <MapView
        key={`${venue.lat},${venue.lng}`}
        provider={PROVIDER_GOOGLE}
        initialRegion={{ ...place, latitudeDelta: ABOUT_A_KILOMETRE, longitudeDelta: ABOUT_A_KILOMETRE }}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        poiClickEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={place} title={venue.name} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: corner.card, overflow: 'hidden', backgroundColor: palette.inset },
});
