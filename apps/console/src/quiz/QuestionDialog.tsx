import {
  optionLetter,
  questionRecords,
  questionSchema,
  QUIZ_LIMITS,
  voidQuestion,
  type QuestionInput,
  type QuestionRecord,
} from '@arena/shared';
import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/Close';
import { Button, FormHelperText, IconButton, Radio, Stack, TextField, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { FormDialog, useAction } from '../frame';
import { MediaInput } from '../offers/MediaInput';
import { QuestionPreview } from './QuestionPreview';

const BLANK = { options: ['', '', '', ''] };

type Draft = Partial<Omit<QuestionInput, 'correctIndex'>> & { correctIndex?: number | null };

function OptionsInput(): ReactElement {
  const { setValue } = useFormContext<Draft>();
  const { errors, isSubmitted } = useFormState<Draft>();
  const [options = [], correctIndex = null] = useWatch<Draft, ['options', 'correctIndex']>({
    name: ['options', 'correctIndex'],
  });
  const change = { shouldDirty: true, shouldValidate: isSubmitted };
  const problem = errors.options?.message ?? (errors.correctIndex && 'Mark the right answer.');

  function remove(index: number): void {
    const stillRight =
      correctIndex === null || correctIndex === index ? null : correctIndex - Number(correctIndex > index);
    setValue('correctIndex', stillRight, change);
    setValue('options', options.toSpliced(index, 1), change);
  }

  return (
    <Stack gap={1} mb={2}>
      {options.map((option, index) => {
        const name = `Option ${optionLetter(index)}`;
        const error = errors.options?.[index]?.message;
        return (
          <Stack key={index} direction="row" alignItems="flex-start">
            <Radio
              name="correctIndex"
              color="success"
              checked={correctIndex === index}
              onChange={() => setValue('correctIndex', index, change)}
              slotProps={{ input: { 'aria-label': `${name} is right` } }}
            />
            <TextField
              fullWidth
              margin="none"
              label={name}
              value={option}
              error={Boolean(error)}
              helperText={error}
              onChange={({ target }) => setValue('options', options.with(index, target.value), change)}
            />
            <IconButton
              aria-label={`Remove ${name}`}
              disabled={options.length <= QUIZ_LIMITS.fewestOptions}
              onClick={() => remove(index)}
            >
              <RemoveIcon fontSize="small" />
            </IconButton>
          </Stack>
        );
      })}
      <Stack direction="row" alignItems="center" justifyContent="space-between">
        <FormHelperText error={Boolean(problem)}>
          {problem ?? 'Mark the right answer at the left.'}
        </FormHelperText>
        <Button
          size="small"
          disabled={options.length >= QUIZ_LIMITS.mostOptions}
          onClick={() => setValue('options', [...options, ''], change)}
        >
          Add an option
        </Button>
      </Stack>
    </Stack>
  );
}

function LivePreview(): ReactElement {
  const { text, options = [], imageUrl } = useWatch<Draft>();
  return (
    <QuestionPreview
      question={{ text: text || 'As a fan will see it', options, imageUrl: imageUrl || null }}
    />
  );
}

/** Adds a question, or edits the one given. */
export function QuestionDialog({
  quizId,
  question,
}: {
  quizId: string;
  question?: QuestionRecord;
}): ReactElement {
  const create = useAction(questionRecords.create, 'Question added');
  const update = useAction(questionRecords.update, 'Question saved');
  return (
    <FormDialog
      label={question ? 'Edit' : 'Add question'}
      button={
        question ? { size: 'small', variant: 'text' } : { variant: 'contained', startIcon: <AddIcon /> }
      }
      title={question ? 'Edit question' : 'New question'}
      schema={questionSchema}
      record={question}
      defaultValues={BLANK}
      submitLabel="Save question"
      onSubmit={(values) =>
        question
          ? update.mutateAsync({
              params: { id: question.id },
              body: { ...values, quizId, version: question.version },
            })
          : create.mutateAsync({ body: { ...values, quizId } })
      }
    >
      <TextInput source="text" label="Question" multiline autoFocus />
      <OptionsInput />
      <TextInput source="explanation" multiline helperText="Optional. Shown with the answer." />
      <MediaInput
        source="imageUrl"
        label="Picture"
        helperText="Optional. Word the question so that a screen reader's user can answer too."
      />
      <LivePreview />
    </FormDialog>
  );
}

export function VoidQuestion({ question }: { question: QuestionRecord }): ReactElement {
  const action = useAction(voidQuestion, 'Question voided, and everyone rescored');
  return (
    <FormDialog
      label="Void"
      button={{ size: 'small', variant: 'text', color: 'error' }}
      title="Void this question"
      schema={voidQuestion.body}
      submitLabel="Void and rescore"
      onSubmit={(body) => action.mutateAsync({ params: { id: question.id }, body })}
    >
      <Typography mb={2}>
        “{question.text}” comes out of every score and time, and the pass mark applies to the rest. It cannot
        be undone.
      </Typography>
      <TextInput source="reason" helperText="Players see this, and it is published with the draw." />
    </FormDialog>
  );
}
