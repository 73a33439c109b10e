import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { COLUMN_WIDTH, gap, palette, useAccent } from '../../theme';
import { AppText } from './AppText';
import { Footer, useBottomInset, useIsInTabs } from './Footer';
import { Column, Row } from './layout';

interface Props {
  /** A tab's large title. A pushed screen has the native header instead. */
  title?: string;
  subtitle?: string;
  /** At the right of the title. */
  action?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the children hold a list that scrolls by itself. */
  scroll?: boolean;
  /** With `scroll={false}`, leaves the padding to the list, so that it scrolls from edge to edge. */
  flush?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** For a pushed screen that hides the native header. */
  headerless?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Its children are sections, set 24 apart. */
export function Screen({
  title,
  subtitle,
  action,
  footer,
  scroll = true,
  children,
  scrollRef,
  ...props
}: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingTop = useIsInTabs() || props.headerless ? top : 0;
  const refreshControl = usePullToRefresh(props.onRefresh);
  const frame = useRef<View>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  const column = [styles.column, !props.wide && styles.narrow];
  const clearance = footer ? 0 : bottomInset;
  const heading = title ? <ScreenTitle title={title} subtitle={subtitle} action={action} /> : null;
  return (
    <View
      ref={frame}
      style={styles.screen}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setHeaderHeight(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={[styles.fill, { paddingTop, paddingLeft: left, paddingRight: right }]}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            // In a browser, a page with no buttons must still scroll from the keyboard.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[column, styles.sections, { paddingBottom: gap.section + clearance }]}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, props.flush && styles.flush, { paddingBottom: clearance }]}>
            {heading}
            {children}
          </View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenTitle({
  title,
  subtitle,
  action,
}: Pick<Props, 'title' | 'subtitle' | 'action'>): ReactNode {
  return (
    <Row>
      <Column grow style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText ink="meta">{subtitle}</AppText> : null}
      </Column>
      {action}
    </Row>
  );
}

/** The `refreshControl` for a list of your own. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const accent = useAccent();
  const { run, busy } = useAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={run}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={palette.chip}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: gap.base,
    paddingTop: gap.base,
    gap: gap.base,
  },
  flush: { paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  narrow: { maxWidth: COLUMN_WIDTH },
  sections: { flexGrow: 1, gap: gap.section },
  titles: { gap: 0 },
});
