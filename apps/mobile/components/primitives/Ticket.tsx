import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { corner, gap, palette, type Ink } from '../../theme';
import { AppText } from './AppText';
import { Column } from './layout';

interface Props {
  /** Artwork above the words, from edge to edge. */
  top?: ReactNode;
  eyebrow: string;
  eyebrowInk?: Ink;
  title: string;
  facts: { label: string; value: string }[];
  /** The stub below the tear line. */
  children?: ReactNode;
}

export function Ticket({ top, eyebrow, eyebrowInk = 'accent', title, facts, children }: Props): ReactNode {
  return (
    <View style={styles.ticket}>
      {top}
      <Column space="hair" style={styles.part}>
        <AppText variant="label" ink={eyebrowInk} centred>
          {eyebrow}
        </AppText>
        <AppText variant="figure" role="heading" centred>
          {title}
        </AppText>
        <View style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="small" centred>
                {label}
              </AppText>
              <AppText variant="heading" centred>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </Column>
      {children ? (
        <>
          <TearLine />
          <Column style={styles.part}>{children}</Column>
        </>
      ) : null}
    </View>
  );
}

function TearLine(): ReactNode {
  return (
    <View aria-hidden style={styles.tear}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.dashes}>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={palette.outline} strokeWidth={2} strokeDasharray="6 6" />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

const NOTCH = 22;

const styles = StyleSheet.create({
  ticket: { backgroundColor: palette.card, borderRadius: corner.sheet, overflow: 'hidden' },
  part: { padding: gap.base },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight, marginTop: gap.tight },
  fact: { flexGrow: 1, flexShrink: 1 },
  tear: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    marginHorizontal: -NOTCH / 2,
    marginVertical: -gap.tight,
  },
  notch: { width: NOTCH, height: NOTCH, borderRadius: corner.pill, backgroundColor: palette.ground },
  dashes: { flex: 1, minWidth: 0 },
});
