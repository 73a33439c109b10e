import { corner, palette } from '@arena/shared';
import BoldIcon from '@mui/icons-material/FormatBold';
import ItalicIcon from '@mui/icons-material/FormatItalic';
import ListIcon from '@mui/icons-material/FormatListBulleted';
import QuoteIcon from '@mui/icons-material/FormatQuote';
import LinkIcon from '@mui/icons-material/Link';
import HeadingIcon from '@mui/icons-material/Title';
import { Box, IconButton, Stack, TextField, Typography } from '@mui/material';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { useInput } from 'react-admin';
import { flushSync } from 'react-dom';
import { RichTextPreview } from './RichTextPreview';
import { around, eachLine, withPicture, type TextEdit } from './text-edits';
import { UploadButton, useUpload } from './UploadButton';

const TOOLS = [
  { name: 'Bold', Icon: BoldIcon, edit: around('**', '**', 'bold words') },
  { name: 'Italic', Icon: ItalicIcon, edit: around('*', '*', 'italic words') },
  { name: 'Heading', Icon: HeadingIcon, edit: eachLine('## ') },
  { name: 'List', Icon: ListIcon, edit: eachLine('- ') },
  { name: 'Quote', Icon: QuoteIcon, edit: eachLine('> ') },
  { name: 'Link', Icon: LinkIcon, edit: around('[', '](https://)', 'link words') },
];

const PHONE_WIDTH = 360;

/** Formatted text with pictures, beside a preview at a phone's width. */
export function ArticleInput({ source, label }: { source: string; label: string }): ReactElement {
  const { id, field, fieldState } = useInput({ source });
  const box = useRef<HTMLTextAreaElement>(null);
  const previewed = useDeferredValue<string>(field.value);

  function apply(edit: TextEdit): void {
    const area = box.current;
    if (!area) return;
    const { text, start, end } = edit({
      text: area.value,
      start: area.selectionStart,
      end: area.selectionEnd,
    });
    flushSync(() => field.onChange(text));
    area.focus();
    area.setSelectionRange(start, end);
  }

  const upload = useUpload('image', (address) => apply(withPicture(address)));
  const problem = upload.problem ?? fieldState.error?.message;
  return (
    <Stack direction="row" flexWrap="wrap" gap={2}>
      <Box flex="1 1 380px" minWidth={0}>
        <Stack
          role="toolbar"
          aria-label="Formatting"
          direction="row"
          flexWrap="wrap"
          alignItems="center"
          gap={0.5}
          mb={1}
        >
          {TOOLS.map(({ name, Icon, edit }) => (
            <IconButton key={name} title={name} aria-label={name} onClick={() => apply(edit)}>
              <Icon fontSize="small" />
            </IconButton>
          ))}
          <UploadButton upload={upload} purpose="Article picture">
            Add a picture
          </UploadButton>
        </Stack>
        <TextField
          id={id}
          multiline
          minRows={14}
          maxRows={24}
          label={label}
          value={field.value}
          inputRef={box}
          error={Boolean(problem)}
          helperText={problem ?? 'Leave an empty line between paragraphs. HTML is shown as typed.'}
          onChange={(change) => {
            upload.forgetProblem();
            field.onChange(change);
          }}
        />
      </Box>
      <Box
        role="region"
        aria-label="Preview"
        tabIndex={0}
        sx={{
          width: PHONE_WIDTH,
          maxHeight: 600,
          overflowY: 'auto',
          p: 2,
          bgcolor: palette.ground,
          borderRadius: `${corner.card}px`,
        }}
      >
        {previewed.trim() ? (
          <RichTextPreview text={previewed} />
        ) : (
          <Typography color="textSecondary">What fans will read appears here as you type.</Typography>
        )}
      </Box>
    </Stack>
  );
}
