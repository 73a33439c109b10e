import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NothingHere } from '.';

interface Props {
  /** What each event has: "competitions". */
  things: string;
  title?: string;
}

export function ChooseEventPrompt({ things, title = 'Which event are you going to?' }: Props): ReactNode {
  const { navigate } = useNavigation();
  return (
    <NothingHere
      icon="calendar-outline"
      title={title}
      message={`Each event has its own ${things}.`}
      action={{ label: 'Choose an event', onPress: () => navigate('Picker') }}
    />
  );
}
