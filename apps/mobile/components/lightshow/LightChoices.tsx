import { useState, type ReactNode } from 'react';
import { ChoiceRow, FailureNotice, Notice, Section } from '..';
import { CAN_BRIGHTEN } from '../../device/ticket-light';
import { askForTorch, HAS_TORCH, openTorchSettings } from '../../device/torch';
import { useAction } from '../../hooks/useAction';

export interface LightChoice {
  brighten: boolean;
  torch: boolean;
}

interface Props {
  choice: LightChoice;
  onChange: (choice: LightChoice) => void;
}

export function LightChoices({ choice, onChange }: Props): ReactNode {
  const [refused, setRefused] = useState(false);
  const toggleTorch = useAction(async () => {
    const torch = !choice.torch && (await askForTorch());
    setRefused(!choice.torch && !torch);
    onChange({ ...choice, torch });
  });
  return (
    <Section label="Before you join">
      {CAN_BRIGHTEN ? (
        <ChoiceRow
          role="checkbox"
          label="Turn my brightness right up"
          detail="It goes back when you leave."
          chosen={choice.brighten}
          onPress={() => onChange({ ...choice, brighten: !choice.brighten })}
        />
      ) : (
        <Notice icon="sunny-outline" text="Turn your screen’s brightness right up." />
      )}
      {HAS_TORCH && (
        <ChoiceRow
          role="checkbox"
          label="Flash my torch too"
          detail="This needs the camera. No picture is taken."
          chosen={choice.torch}
          onPress={toggleTorch.run}
        />
      )}
      {refused && (
        <Notice
          tone="waiting"
          text="To use the torch, allow the camera in Settings. You can join without it."
          action={{ label: 'Open Settings', onPress: openTorchSettings }}
        />
      )}
      <FailureNotice failure={toggleTorch.failure} />
    </Section>
  );
}
