import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NothingHere } from '..';

export function ChooseEventForPhotos(): ReactNode {
  const navigation = useNavigation();
  return (
    <NothingHere
      icon="images-outline"
      title="Which event are you going to?"
      message="Each event has its own wall."
      action={{ label: 'Choose an event', onPress: () => navigation.navigate('Picker') }}
    />
  );
}
