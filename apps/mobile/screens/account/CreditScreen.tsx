import { showDayAndClock, showPounds, type CreditKind } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, ListRow, Loaded, Screen, Section } from '../../components';
import { CreditBalance } from '../../components/account/CreditBalance';
import { MorePages } from '../../components/account/MorePages';
import { creditHistory, fetchCreditAfter, type CreditEntry } from '../../stores/credit';
import { useProfileCopy } from '../../stores/session';

const KIND_NAMES: Record<CreditKind, string> = {
  grant: 'From the arena',
  prize: 'Prize',
  spend: 'Spent',
  refund: 'Refund',
  forfeit: 'Removed',
};

const renderEntry = ({ id, kind, note, at, changePence }: CreditEntry): ReactNode => (
  <ListRow
    key={id}
    title={KIND_NAMES[kind]}
    detail={note}
    end={
      <AppText variant="heading" ink={changePence > 0 ? 'good' : 'headline'}>
        {`${changePence > 0 ? '+' : ''}${showPounds(changePence)}`}
      </AppText>
    }
  >
    <AppText variant="small">{showDayAndClock(at)}</AppText>
  </ListRow>
);

export function CreditScreen(): ReactNode {
  const profile = useProfileCopy();
  const copy = creditHistory.useCopy({ query: {} });
  return (
    <Screen onRefresh={() => Promise.all([copy.refresh(), profile.refresh()])}>
      {profile.data && <CreditBalance pence={profile.data.creditPence} />}
      <Section label="History">
        <Loaded
          copy={copy}
          isEmpty={({ entries }) => entries.length === 0}
          empty={{
            icon: 'wallet-outline',
            title: 'No credit yet',
            message: 'What you win, spend and get back will be listed here.',
          }}
        >
          {({ entries, more }) => (
            <MorePages
              first={{ rows: entries, more }}
              fetchAfter={fetchCreditAfter}
              renderRow={renderEntry}
            />
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
