import { smallCopyOf, type PhotoBlock } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  FailureNotice,
  Icon,
  Loaded,
  Picture,
  Row,
  Screen,
} from '../../components';
import { onServer } from '../../config/settings';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { photoBlocks, unblock } from '../../stores/photos';
import { corner } from '../../theme';
import { showAge } from '../../utils/wording';

const THUMB = 56;

function BlockRow({ block: { id, imageUrl, createdAt } }: { block: PhotoBlock }): ReactNode {
  const lift = useAction(() => unblock(id));
  const age = showAge(useServerNow() - Date.parse(createdAt));
  return (
    <Card>
      <Row>
        <Picture
          address={imageUrl && onServer(smallCopyOf(imageUrl))}
          width={THUMB}
          fallback={<Icon name="person-outline" size={22} />}
          style={styles.thumb}
        />
        <Column grow space="hair">
          <AppText variant="strong">{imageUrl ? 'Posted this photo' : 'Their photo has gone'}</AppText>
          <AppText variant="small">Blocked {age}</AppText>
        </Column>
        <Button kind="secondary" compact label="Unblock" busy={lift.busy} onPress={lift.run} />
      </Row>
      <FailureNotice failure={lift.failure} />
    </Card>
  );
}

export function PhotoBlocksScreen(): ReactNode {
  const copy = photoBlocks.useCopy({});
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded
        copy={copy}
        empty={{
          icon: 'ban-outline',
          title: 'Nobody is blocked',
          message: 'To stop seeing someone’s photos, open one of them and choose Block.',
        }}
      >
        {(blocks) => (
          <Column>
            {blocks.map((block) => (
              <BlockRow key={block.id} block={block} />
            ))}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ thumb: { width: THUMB, height: THUMB, borderRadius: corner.control } });
