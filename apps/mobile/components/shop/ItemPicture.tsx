import type { Category, MenuItem } from '@arena/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { corner, palette, tint, type Tone } from '../../theme';
import { Icon, Picture, type IconName } from '..';

const CATEGORY_LOOK: Record<Category, { icon: IconName; tone: Tone }> = {
  food: { icon: 'restaurant-outline', tone: 'waiting' },
  drink: { icon: 'cafe-outline', tone: 'info' },
  merch: { icon: 'pricetag-outline', tone: 'staff' },
};

interface Props {
  item: MenuItem;
  width: number;
  /** Square unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

export function ItemPicture({ item, width, style }: Props): ReactNode {
  const { icon, tone } = CATEGORY_LOOK[item.category];
  return (
    <Picture
      address={item.imageUrl}
      width={width}
      style={[styles.picture, style ?? { width, height: width }]}
      fallback={
        <LinearGradient colors={[`${palette[tone]}40`, tint(palette[tone])]} style={styles.fallback}>
          <Icon
            name={item.ageRestricted && item.category === 'drink' ? 'wine-outline' : icon}
            size={Math.min(width * 0.4, 56)}
            ink={tone}
          />
        </LinearGradient>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: corner.control },
  fallback: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
