import { addQuestions, previewQuestionImport, QUIZ_LIMITS, type QuestionImport } from '@arena/shared';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import {
  Alert,
  AlertTitle,
  Box,
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  Stack,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { client, encodeFile, saveFile, useAction } from '../frame';
import { OptionsLine } from './QuestionPreview';

const TEMPLATE =
  'Question,Option A,Option B,Option C,Option D,Answer,Explanation\r\nWhich of these is a cymbal?,Snare,Ride,Tom,Kick,B,The other three are drums.\r\n';

async function previewFile(file: File): Promise<QuestionImport> {
  const encoded = await encodeFile(file, QUIZ_LIMITS.importBytes, 'This file is over 1 MB. Split it up.');
  return client.call(previewQuestionImport, { body: { file: encoded } });
}

function Preview({
  found,
  left,
  onLeft,
}: {
  found: QuestionImport;
  left: number[];
  onLeft(rows: number[]): void;
}): ReactElement {
  const { questions, problems } = found;
  return (
    <>
      {problems.length > 0 && (
        <Alert severity="warning">
          <AlertTitle>These rows will be left out</AlertTitle>
          {problems.map(({ row, reason }) => (
            <div key={row}>{`Row ${row}: ${reason}`}</div>
          ))}
        </Alert>
      )}
      <FormControlLabel
        label={`All ${questions.length} that can be read`}
        control={
          <Checkbox
            checked={left.length === 0}
            onChange={(_, all) => onLeft(all ? [] : questions.map(({ row }) => row))}
          />
        }
      />
      {questions.map(({ row, question }) => (
        <FormControlLabel
          key={row}
          disableTypography
          control={
            <Checkbox
              checked={!left.includes(row)}
              onChange={(_, wanted) =>
                onLeft(wanted ? left.filter((other) => other !== row) : [...left, row])
              }
            />
          }
          label={
            <Box minWidth={0}>
              <Typography fontWeight={600}>{question.text}</Typography>
              <OptionsLine question={question} />
            </Box>
          }
        />
      ))}
    </>
  );
}

function ImportDialog({ quizId, onClose }: { quizId: string; onClose(): void }): ReactElement {
  const picker = useRef<HTMLInputElement>(null);
  const [left, setLeft] = useState<number[]>([]);
  const preview = useMutation({ mutationFn: previewFile, onSuccess: () => setLeft([]) });
  const add = useAction(addQuestions);
  const notify = useNotify();
  const questions = (preview.data?.questions ?? [])
    .filter(({ row }) => !left.includes(row))
    .map(({ question }) => question);
  const tooMany =
    questions.length > QUIZ_LIMITS.questions && `Choose at most ${QUIZ_LIMITS.questions} questions.`;
  const problem = tooMany || (preview.error ?? add.error)?.message;

  function finish({ added }: { added: number }): void {
    const had = questions.length - added;
    notify(`Added ${added}${had > 0 ? `. The quiz already had the other ${had}` : ''}`, { type: 'success' });
    onClose();
  }

  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>Import questions</DialogTitle>
      <DialogContent>
        <Stack gap={1.5}>
          <Typography color="textSecondary">
            Choose a spreadsheet saved as CSV, with the answer as a number, a letter or its text, or JSON from
            Open Trivia DB. Nothing is saved until you add them.
          </Typography>
          <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
            <Button variant="outlined" loading={preview.isPending} onClick={() => picker.current?.click()}>
              Choose a file
            </Button>
            <Typography flex={1}>{preview.variables?.name}</Typography>
            <Button color="inherit" onClick={() => saveFile(TEMPLATE, 'questions.csv')}>
              Download a template
            </Button>
          </Stack>
          <input
            hidden
            ref={picker}
            type="file"
            accept=".csv,.tsv,.txt,.json"
            onChange={({ target }) => {
              add.reset();
              if (target.files?.[0]) preview.mutate(target.files[0]);
              target.value = '';
            }}
          />
          {preview.data && <Preview found={preview.data} left={left} onLeft={setLeft} />}
        </Stack>
      </DialogContent>
      {problem && (
        <Alert severity="error" sx={{ mx: 3, flexShrink: 0 }}>
          {problem}
        </Alert>
      )}
      <DialogActions sx={{ px: 3, py: 2 }}>
        <Button color="inherit" onClick={onClose}>
          Cancel
        </Button>
        <Button
          variant="contained"
          disabled={questions.length === 0 || Boolean(tooMany)}
          loading={add.isPending}
          onClick={() => add.mutate({ params: { id: quizId }, body: { questions } }, { onSuccess: finish })}
        >
          {`Add ${questions.length} to the quiz`}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function ImportQuestions({ quizId }: { quizId: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" startIcon={<UploadIcon />} onClick={() => setOpen(true)}>
        Import
      </Button>
      {isOpen && <ImportDialog quizId={quizId} onClose={() => setOpen(false)} />}
    </>
  );
}
