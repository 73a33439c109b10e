import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NothingHere } from '..';

export function ChooseEventPrompt({
  title = 'Which event are you going to?',
}: {
  title?: string;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <NothingHere
      icon="fast-food-outline"
      title={title}
      message="Each event has its own menu and collection times."
      action={{ label: 'Choose an event', onPress: () => navigation.navigate('Picker') }}
    />
  );
}
