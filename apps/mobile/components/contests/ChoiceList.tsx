import type { ReactNode } from 'react';
import { AppText, ChoiceRow, Column } from '..';
import { feel } from '../../device/haptics';
import { draftChoice, useDraftChoice } from '../../stores/contests/drafts';

interface Props {
  /** The competition or poll whose draft keeps the choice. */
  id: string;
  question: string;
  options: string[];
}

export function ChoiceList({ id, question, options }: Props): ReactNode {
  const chosen = useDraftChoice(id, options);
  function choose(option: string): void {
    feel('tick');
    draftChoice(id, option);
  }
  return (
    <Column space="base">
      <AppText variant="figure" role="heading">
        {question}
      </AppText>
      <Column role="radiogroup" aria-label={question}>
        {options.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            label={option}
            chosen={option === chosen}
            onPress={() => choose(option)}
          />
        ))}
      </Column>
    </Column>
  );
}
