import { corner, OPTION_HUES, palette, tint, type QuestionInput } from '@arena/shared';
import CheckIcon from '@mui/icons-material/CheckCircle';
import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { MediaView } from '../offers/MediaView';

export function OptionsLine({ question }: { question: QuestionInput }): ReactElement {
  return (
    <Stack direction="row" flexWrap="wrap" columnGap={2} mt={0.25}>
      {question.options.map((option, index) => (
        <OptionName key={option} option={option} isRight={index === question.correctIndex} />
      ))}
    </Stack>
  );
}

export const OptionName = ({ option, isRight }: { option: string; isRight: boolean }): ReactElement => (
  <Typography color={isRight ? 'success' : 'textSecondary'} display="flex" alignItems="center" gap={0.5}>
    {isRight && <CheckIcon titleAccess="Right answer" sx={{ fontSize: 16 }} />}
    {option}
  </Typography>
);

interface Props {
  question: Pick<QuestionInput, 'text' | 'options' | 'imageUrl'>;
  /** Above the question. */
  children?: ReactNode;
  /** Dims every option but this one. */
  revealed?: string;
  onChoose?(option: string): void;
}

/** A question laid out as the app shows it. */
export function QuestionPreview({ question, children, revealed, onChoose }: Props): ReactElement {
  return (
    <Stack
      role="group"
      aria-label="Preview"
      alignItems="center"
      gap={2}
      sx={{
        p: 2,
        my: 1,
        borderRadius: `${corner.card}px`,
        bgcolor: palette.ground,
        overflowWrap: 'anywhere',
      }}
    >
      {children}
      {question.imageUrl && <MediaView address={question.imageUrl} width={240} />}
      <Typography fontSize={20} fontWeight={700} textAlign="center" sx={{ color: palette.headline }}>
        {question.text}
      </Typography>
      <Box display="grid" gridTemplateColumns="1fr 1fr" gap={1} width="100%">
        {question.options.map((option, index) => {
          const hue = OPTION_HUES[index]!;
          const lit = revealed === undefined || revealed === option;
          const sx = {
            minHeight: 56,
            p: 1,
            borderRadius: `${corner.card}px`,
            font: 'inherit',
            fontSize: 16,
            fontWeight: 700,
            bgcolor: lit ? hue : tint(hue),
            color: lit ? palette.ground : palette.meta,
          };
          return onChoose ? (
            <ButtonBase
              key={index}
              focusRipple
              disabled={revealed !== undefined}
              onClick={() => onChoose(option)}
              sx={sx}
            >
              {option}
            </ButtonBase>
          ) : (
            <Box key={index} sx={{ ...sx, display: 'grid', placeItems: 'center', textAlign: 'center' }}>
              {option}
            </Box>
          );
        })}
      </Box>
    </Stack>
  );
}
