import { readRichText, type TextBlock, type TextSpan } from '@arena/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText, Column, Notice, Row, Rule } from '..';
import { openEditorsLink } from '../../device/links';
import { gap, palette, useAccent } from '../../theme';
import { WholePicture } from './WholePicture';

/** An editor's formatted text, drawn as native views. */
export function RichText({ text }: { text: string }): ReactNode {
  const blocks = useMemo(() => readRichText(text), [text]);
  return blocks.length > 0 ? <Blocks blocks={blocks} /> : null;
}

function Blocks({ blocks, grow }: { blocks: TextBlock[]; grow?: boolean }): ReactNode {
  return (
    <Column space="base" grow={grow}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

function Block({ block }: { block: TextBlock }): ReactNode {
  const accent = useAccent();
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return <Words block={block} />;
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor: accent }]}>
          <Blocks blocks={block.blocks} />
        </View>
      );
    case 'list':
      return (
        <Column role="list">
          {block.items.map(({ marker, blocks }, index) => (
            <Row key={index} role="listitem" style={styles.item}>
              <AppText ink="meta" style={[styles.prose, styles.marker]}>
                {marker}
              </AppText>
              <Blocks blocks={blocks} grow />
            </Row>
          ))}
        </Column>
      );
    case 'picture':
      return (
        <Column space="hair">
          <WholePicture address={block.address} label={block.caption || 'Picture'} />
          {block.caption ? <AppText variant="small">{block.caption}</AppText> : null}
        </Column>
      );
    case 'rule':
      return <Rule />;
  }
}

function Words({ block }: { block: Extract<TextBlock, { spans: TextSpan[] }> }): ReactNode {
  const accent = useAccent();
  const [unopened, setUnopened] = useState<string>();
  const look =
    block.kind === 'heading'
      ? ({ role: 'heading', variant: block.major ? 'figure' : 'heading', style: styles.heading } as const)
      : { style: styles.prose };
  return (
    <>
      <AppText {...look}>
        {block.spans.map(({ text, bold, italic, struck, href }, index) => (
          <Text
            key={index}
            {...(href && {
              role: 'link',
              onPress: () => openEditorsLink(href).catch(() => setUnopened(href)),
            })}
            style={[
              bold && styles.bold,
              italic && styles.italic,
              struck && styles.struck,
              href ? [styles.link, { color: accent }] : null,
            ]}
          >
            {text}
          </Text>
        ))}
      </AppText>
      {unopened && (
        <Notice
          tone="bad"
          text={`This phone could not open ${unopened}`}
          onDismiss={() => setUnopened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prose: { fontSize: 16, lineHeight: 24 },
  heading: { marginTop: gap.tight },
  bold: { fontWeight: '700', color: palette.headline },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  quote: { borderLeftWidth: 4, paddingLeft: gap.base },
  item: { alignItems: 'flex-start' },
  marker: { minWidth: gap.base },
});
