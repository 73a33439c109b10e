import type { OfferCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Picture } from '..';
import { corner, gap, tint, useAccent } from '../../theme';

interface Props {
  offer: OfferCard;
  width: number;
  /** Lays "10% off" over the corner. */
  labelled?: boolean;
  style: StyleProp<ViewStyle>;
}

export function OfferPicture({ offer, width, labelled, style }: Props): ReactNode {
  const accent = useAccent();
  return (
    <View>
      <Picture
        address={offer.imageUrl}
        width={width}
        fallback={<Icon name="pricetag" size={labelled ? 40 : 24} ink="accent" />}
        style={[{ backgroundColor: tint(accent) }, style]}
      />
      {labelled && offer.label && (
        <View style={[styles.label, { backgroundColor: accent }]}>
          <AppText variant="heading" ink="ground">
            {offer.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    paddingHorizontal: gap.tight,
    paddingVertical: 2,
    borderRadius: corner.tag,
  },
});
