import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnpaidCheckoutId } from '../../stores/shop';
import { Notice } from '..';

export function UnpaidNotice(): ReactNode {
  const navigation = useNavigation();
  const checkoutId = useUnpaidCheckoutId();
  if (!checkoutId) return null;
  return (
    <Notice
      tone="waiting"
      icon="card-outline"
      text="You have a payment to finish."
      action={{ label: 'Resume', onPress: () => navigation.navigate('CheckoutOutcome', { checkoutId }) }}
    />
  );
}
