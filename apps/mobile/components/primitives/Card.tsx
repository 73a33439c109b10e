import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap, palette, useInk, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

export interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID'> {
  /** A card that can be pressed must hold no other button. */
  onPress?: () => unknown;
  stripe?: Tone;
  /** No padding, for a picture that reaches the edges. */
  flush?: boolean;
}

export function Card({ onPress, stripe, flush, style, children, ...rest }: CardProps): ReactNode {
  const stripeColour = useInk(stripe ?? 'meta');
  const props = { ...rest, style: [styles.card, !flush && styles.padded, style] };
  const content = (
    <>
      {children}
      {stripe && <View style={[styles.stripe, { backgroundColor: stripeColour }]} />}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...props}>{content}</View>
  );
}

interface ListRowProps extends Omit<CardProps, 'flush'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A figure or a tag at the right. */
  end?: ReactNode;
}

export function ListRow({ title, detail, icon, end, children, ...card }: ListRowProps): ReactNode {
  return (
    <Card {...card}>
      <Row style={styles.row}>
        {icon && <Icon name={icon} size={22} ink={card.onPress ? 'accent' : 'meta'} />}
        <Column grow space="hair">
          <AppText variant="heading">{title}</AppText>
          {detail ? <AppText ink="meta">{detail}</AppText> : null}
          {children}
        </Column>
        {end}
        {card.onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  padded: { padding: gap.base, gap: gap.tight },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  row: { gap: 12 },
});
