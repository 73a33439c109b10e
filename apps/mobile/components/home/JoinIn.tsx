import type { Home } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, Column, Icon, Row, Section, type IconName } from '..';
import { gap } from '../../theme';

interface Way {
  screen: 'Competitions' | 'Votes' | 'PhotoWall' | 'Lightshow';
  icon: IconName;
  title: string;
  hint: string;
  needs?: keyof Pick<Home, 'hasPoll' | 'hasLightshow'>;
}

const WAYS: Way[] = [
  { screen: 'Competitions', icon: 'trophy', title: 'Competitions', hint: 'Enter for free' },
  { screen: 'Votes', icon: 'stats-chart', title: 'Votes', hint: 'Have your say', needs: 'hasPoll' },
  { screen: 'PhotoWall', icon: 'camera', title: 'Photo Wall', hint: 'Share a selfie' },
  {
    screen: 'Lightshow',
    icon: 'flashlight',
    title: 'Lightshow',
    hint: 'Light the place up',
    needs: 'hasLightshow',
  },
];

/** Two tiles fit across the smallest phone, and one with larger text. */
const NARROWEST_TILE = 136;

export function JoinIn({ home }: { home: Home }): ReactNode {
  const { navigate } = useNavigation();
  const minWidth = NARROWEST_TILE * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Section label="Join in">
      <Row wrap style={styles.tiles}>
        {WAYS.filter(({ needs }) => !needs || home[needs]).map(({ screen, icon, title, hint }) => (
          <Card
            key={screen}
            flush
            aria-label={`${title}. ${hint}`}
            onPress={() => navigate(screen)}
            style={[styles.tile, { minWidth }]}
          >
            <Icon name={icon} size={24} ink="accent" />
            <Column style={styles.words}>
              <AppText variant="heading">{title}</AppText>
              <AppText variant="small">{hint}</AppText>
            </Column>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1, gap: gap.tight, padding: 12 },
  words: { gap: 0 },
});
