import type { Profile } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, ListRow, Loaded, Screen, Section, SignInPrompt } from '../../components';
import { ConfirmEmailNotice } from '../../components/account/ConfirmEmailNotice';
import { CreditBalance } from '../../components/account/CreditBalance';
import { SignedOutNotice } from '../../components/account/SignedOutNotice';
import { SignOutButton } from '../../components/account/SignOutButton';
import { OrderRow } from '../../components/orders/OrderRow';
import { useServerNow } from '../../hooks/useServerNow';
import { isToCollect } from '../../rules/orders';
import { refreshLatestOrders, useLatestOrders } from '../../stores/orders';
import { useIsSignedIn, useProfileCopy } from '../../stores/session';

export function AccountScreen(): ReactNode {
  const { navigate } = useNavigation();
  const signedIn = useIsSignedIn();
  const copy = useProfileCopy();

  if (!signedIn)
    return (
      <Screen title="Account">
        <SignedOutNotice />
        <SignInPrompt
          title="Sign in or create an account"
          message="Order ahead, play for prizes and keep your credit. You can look around without one."
        />
      </Screen>
    );
  return (
    <Screen
      title="Account"
      subtitle={copy.data?.displayName}
      onRefresh={() => Promise.all([copy.refresh(), refreshLatestOrders()])}
    >
      <Loaded copy={copy}>{(profile) => <AccountSections profile={profile} />}</Loaded>
      <Column>
        <SignOutButton />
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </Column>
    </Screen>
  );
}

function AccountSections({ profile }: { profile: Profile }): ReactNode {
  const { navigate } = useNavigation();
  const nowMs = useServerNow();
  const live = useLatestOrders().filter((order) => isToCollect(order, nowMs));
  return (
    <>
      {profile.mustConfirmEmail && <ConfirmEmailNotice key={profile.email} email={profile.email} />}
      {profile.role !== 'visitor' && (
        <ListRow
          stripe="staff"
          icon="scan-outline"
          title="Lane"
          detail="Prepare and hand over orders"
          onPress={() => navigate('Lane')}
        />
      )}
      <CreditBalance pence={profile.creditPence} onPress={() => navigate('Credit')} />
      {live.length > 0 && (
        <Section label="To collect">
          {live.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
      <Section label="Your nights">
        <ListRow icon="receipt-outline" title="Orders and receipts" onPress={() => navigate('PastOrders')} />
        <ListRow icon="trophy-outline" title="Your wins" onPress={() => navigate('Wins')} />
      </Section>
      <Section label="Contact details">
        <ListRow
          icon="person-outline"
          title="Name and phone"
          detail={[profile.displayName, profile.phone].filter(Boolean).join(' · ')}
          onPress={() => navigate('ContactDetails')}
        />
        <ListRow icon="mail-outline" title="Email" detail={profile.email} onPress={() => navigate('Email')} />
      </Section>
    </>
  );
}
