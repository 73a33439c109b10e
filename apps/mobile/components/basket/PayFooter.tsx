import { showPounds } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import type { CheckoutControls } from '../../hooks/useCheckout';
import { confirmAge } from '../../stores/basket';
import { signIn, useIsSignedIn } from '../../stores/session';
import type { ShopFloor } from '../../stores/shop';
import { AppText, Button, ChoiceRow, FailureNotice, Notice } from '..';

export function PayFooter({ floor, checkout }: { floor: ShopFloor; checkout: CheckoutControls }): ReactNode {
  const navigation = useNavigation();
  const signedIn = useIsSignedIn();
  const signingIn = useAction(signIn);
  const { menu, basket, quote } = floor;
  const { obstacle, failure } = checkout;

  if (!signedIn || signingIn.busy)
    return (
      <>
        <FailureNotice failure={signingIn.failure} />
        <Button label="Sign in to pay" busy={signingIn.busy} onPress={signingIn.run} />
      </>
    );

  const resume = (): void =>
    navigation.navigate('CheckoutOutcome', { checkoutId: String(failure?.details.checkoutId) });
  return (
    <>
      {obstacle ? (
        <Notice tone="waiting" text={obstacle} />
      ) : failure?.code === 'payment_under_way' ? (
        <Notice tone="waiting" text={failure.message} action={{ label: 'Resume it', onPress: resume }} />
      ) : (
        <FailureNotice failure={failure} />
      )}
      {checkout.asksAge && (
        <ChoiceRow
          role="checkbox"
          label="I am 18 or over"
          detail="Staff check ID at the lane."
          chosen={basket.ageConfirmed}
          onPress={() => confirmAge(menu.eventId, !basket.ageConfirmed)}
        />
      )}
      {checkout.ageMissing && (
        <AppText role="alert" ink="bad">
          Confirm that you are 18 or over, or remove the 18+ items.
        </AppText>
      )}
      <Button
        icon={quote.toPayPence > 0 ? 'lock-closed' : undefined}
        label={quote.toPayPence > 0 ? `Pay ${showPounds(quote.toPayPence)}` : 'Place order'}
        disabled={obstacle !== null}
        busy={checkout.busy}
        onPress={checkout.pay}
      />
    </>
  );
}
