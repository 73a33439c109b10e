import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '..';
import { corner, palette, tint } from '../../theme';

const TILES = [
  { route: 'Map', icon: 'map-outline', title: 'Map', detail: 'Bars, lanes, toilets' },
  { route: 'GettingHere', icon: 'navigate-outline', title: 'Getting here', detail: 'Where to find us' },
  { route: 'News', icon: 'newspaper-outline', title: 'News', detail: 'The latest stories' },
  { route: 'Hockey', icon: 'trophy-outline', title: 'Hockey', detail: 'Fixtures and table' },
] as const;

export function DiscoverTiles(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row wrap style={styles.grid}>
      {TILES.map(({ route, icon, title, detail }) => (
        <Card
          key={route}
          aria-label={`${title}, ${detail}`}
          onPress={() => navigate(route)}
          style={styles.tile}
        >
          <View style={styles.mark}>
            <Icon name={icon} size={22} ink="accent" />
          </View>
          <Column space="hair">
            <AppText variant="heading">{title}</AppText>
            <AppText variant="small">{detail}</AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1 },
  mark: {
    alignSelf: 'flex-start',
    padding: 8,
    borderRadius: corner.control,
    backgroundColor: tint(palette.accent),
  },
});
