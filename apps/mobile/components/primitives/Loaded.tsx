import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { OFFLINE_TEXT } from '../../stores/frame/failure';
import { useIsOffline } from '../../stores/frame/network';
import type { Copy } from '../../stores/frame/saved-copies';
import { gap, useAccent } from '../../theme';
import { showAge } from '../../utils/wording';
import { NothingHere } from './NothingHere';
import { Notice } from './Notice';

interface Props<Data> {
  copy: Copy<Data>;
  /** Shown in place of the children when the data is an empty list, or `isEmpty` says so. */
  empty?: ComponentProps<typeof NothingHere>;
  isEmpty?: (data: Data) => boolean;
  /** Leaves out the out-of-date notice, when the screen shows one elsewhere. */
  quiet?: boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown): boolean => Array.isArray(data) && data.length === 0;

/** The loading, offline, failed and empty states of a copy. A saved copy always stays on screen. */
export function Loaded<Data>({
  copy,
  empty,
  isEmpty = isEmptyList,
  quiet,
  children,
}: Props<Data>): ReactNode {
  if (copy.data === undefined) return <NotLoaded copy={copy} />;
  return (
    <>
      {!quiet && <StaleNotice copy={copy} />}
      {empty && isEmpty(copy.data) ? <NothingHere {...empty} /> : children(copy.data)}
    </>
  );
}

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={useAccent()} style={styles.spinner} />;
}

function NotLoaded({ copy }: { copy: Copy<unknown> }): ReactNode {
  const offline = useIsOffline() || copy.failure?.kind === 'offline';
  const retry = useAction(copy.refresh);
  const action = { label: 'Try again', onPress: retry.run, busy: retry.busy };
  if (offline)
    return (
      <NothingHere
        icon="cloud-offline-outline"
        title={OFFLINE_TEXT}
        message="This will load when you have signal again."
        action={action}
      />
    );
  if (!copy.failure) return <Spinner />;
  return (
    <NothingHere
      icon="alert-circle-outline"
      title="This did not load"
      message={copy.failure.message}
      action={action}
    />
  );
}

/** Says that a saved copy may be out of date. Draws nothing when it is fresh. */
export function StaleNotice({ copy }: { copy: Copy<unknown> }): ReactNode {
  const offline = useIsOffline() || copy.failure?.kind === 'offline';
  return offline || copy.failure ? <AgeNotice copy={copy} offline={offline} /> : null;
}

function AgeNotice({ copy, offline }: { copy: Copy<unknown>; offline: boolean }): ReactNode {
  const now = useServerNow();
  const retry = useAction(copy.refresh);
  const age = copy.savedAt ? ` Updated ${showAge(now - copy.savedAt)}.` : '';
  return (
    <Notice
      tone="waiting"
      icon={offline ? 'cloud-offline-outline' : undefined}
      text={`${offline ? OFFLINE_TEXT : 'Could not refresh'}.${age}`}
      action={{ label: retry.busy ? 'Trying…' : 'Try again', onPress: retry.run }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: gap.vast } });
