import { COLLECTION_CODE_LENGTH, tidyCode } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CAN_SCAN } from '../../device/can-scan';
import { feel } from '../../device/haptics';
import { Scanner } from '../../device/scanner';
import { searchFor, useCounter } from '../../stores/lane/work';
import { corner } from '../../theme';
import { Button, Column, Field, IconButton, NothingHere, Notice, Row, Sheet } from '..';

function ScanSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [stray, setStray] = useState(false);
  function take(text: string): void {
    if (tidyCode(text).length !== COLLECTION_CODE_LENGTH) return setStray(true);
    feel('tick');
    searchFor(text);
    onClose();
  }
  return (
    <Sheet title="Scan the fan's code" onClose={onClose}>
      <Scanner
        onCode={take}
        style={styles.camera}
        whenRefused={(allow) => (
          <NothingHere
            icon="camera-outline"
            title="The camera is not allowed"
            message="Allow it to scan codes, or close this and type the code."
            action={{ label: 'Allow the camera', onPress: allow }}
          />
        )}
      />
      {stray && (
        <Notice tone="waiting" text="That is not a collection code. Ask for the order in the Arena app." />
      )}
    </Sheet>
  );
}

/** A scan fills the search box, so typing, the camera and a hand-held scanner all end in the same place. */
export function CodeEntry(): ReactNode {
  const search = useCounter((state) => state.search);
  const [scanning, setScanning] = useState(false);
  // Typing on after a whole code starts the next one, as a hand-held scanner does.
  const type = (text: string): void =>
    searchFor(
      tidyCode(search).length === COLLECTION_CODE_LENGTH && text.startsWith(search)
        ? text.slice(search.length).trim() || search
        : text,
    );
  const scan = (): void => {
    Keyboard.dismiss();
    setScanning(true);
  };
  return (
    <Row>
      <Column grow>
        <Field
          label="Search by code"
          hideLabel
          icon="search"
          placeholder="Collection code"
          value={search}
          onChangeText={type}
          maxLength={20}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          end={
            search !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear the code"
                ink="meta"
                onPress={() => searchFor('')}
              />
            )
          }
        />
      </Column>
      {CAN_SCAN && <Button compact icon="qr-code-outline" label="Scan" onPress={scan} />}
      {scanning && <ScanSheet onClose={() => setScanning(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  camera: {
    width: '100%',
    maxHeight: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: corner.card,
    overflow: 'hidden',
  },
});
