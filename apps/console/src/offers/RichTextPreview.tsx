import { palette, readRichText, typeScale, type TextBlock, type TextSpan } from '@arena/shared';
import { Box, Divider, Link, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { MediaView } from './MediaView';

function Words({ spans }: { spans: TextSpan[] }): ReactElement[] {
  return spans.map(({ text, bold, italic, struck, href }, index) => {
    const style = {
      ...(bold && { fontWeight: 700, color: palette.headline }),
      ...(italic && { fontStyle: 'italic' }),
      ...(struck && { textDecoration: 'line-through' }),
    };
    return href ? (
      <Link key={index} href={href} target="_blank" rel="noreferrer" underline="always" style={style}>
        {text}
      </Link>
    ) : (
      <span key={index} style={style}>
        {text}
      </span>
    );
  });
}

function Block({ block }: { block: TextBlock }): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return (
        <Typography fontSize={16} whiteSpace="pre-wrap">
          <Words spans={block.spans} />
        </Typography>
      );
    case 'heading':
      return (
        <Typography mt={1} sx={{ ...typeScale[block.major ? 'figure' : 'heading'], color: palette.headline }}>
          <Words spans={block.spans} />
        </Typography>
      );
    case 'quote':
      return (
        <Box sx={{ pl: 2, borderLeft: `4px solid ${palette.accent}` }}>
          <Blocks blocks={block.blocks} />
        </Box>
      );
    case 'list':
      return (
        <Stack gap={1}>
          {block.items.map(({ marker, blocks }, index) => (
            <Stack key={index} direction="row" gap={1}>
              <Typography fontSize={16}>{marker}</Typography>
              <Blocks blocks={blocks} />
            </Stack>
          ))}
        </Stack>
      );
    case 'picture':
      return (
        <div>
          <MediaView address={block.address} width={360} sx={{ aspectRatio: 'auto', minHeight: 48 }} />
          <Typography variant="caption">{block.caption}</Typography>
        </div>
      );
    case 'rule':
      return <Divider />;
  }
}

const Blocks = ({ blocks }: { blocks: TextBlock[] }): ReactElement => (
  <Stack gap={2} minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
    {blocks.map((block, index) => (
      <Block key={index} block={block} />
    ))}
  </Stack>
);

/** The same blocks that the app draws. */
export const RichTextPreview = ({ text }: { text: string }): ReactElement => (
  <Blocks blocks={readRichText(text)} />
);
