import { smallCopyOf, type Photo, type PhotoState } from '@arena/shared';
import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Tag } from '..';
import { onServer } from '../../config/settings';
import { useToken } from '../../stores/frame/token';
import { Framed, type Size } from './Framed';

export const STATE_TAGS: Record<PhotoState, ComponentProps<typeof Tag>> = {
  pending: { label: 'Waiting', tone: 'waiting', icon: 'time-outline' },
  approved: { label: 'On the wall', tone: 'good', icon: 'checkmark' },
  rejected: { label: 'Not accepted', tone: 'bad', icon: 'close' },
};

/** In a full arena a picture can fail with no change in the connection, so it is simply tried again. */
const RETRY_MS = 8000;

interface LayerProps {
  address: string;
  isPublic: boolean;
  fit: ImageContentFit;
}

/** A photo that is not public yet is fetched with its owner's token, and is not kept on the disk. */
function Layer({ address, isPublic, fit }: LayerProps): ReactNode {
  const token = useToken((state) => (isPublic ? null : state.token));
  // In a browser, a new object would fetch the picture again.
  const source = useMemo(
    () => ({ uri: onServer(address), ...(token && { headers: { Authorization: `Bearer ${token}` } }) }),
    [address, token],
  );
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const retry = failed ? setTimeout(() => setFailed(false), RETRY_MS) : undefined;
    return () => clearTimeout(retry);
  }, [failed]);
  if (failed) return null;
  return (
    <Image
      source={source}
      onError={() => setFailed(true)}
      accessibilityLabel=""
      contentFit={fit}
      cachePolicy={isPublic ? 'memory-disk' : 'memory'}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** With `whole`, nothing is cropped, and the full size is drawn over the small one when it arrives. */
export function PostedPhoto({
  photo,
  size,
  whole,
}: {
  photo: Photo;
  size: Size;
  whole?: boolean;
}): ReactNode {
  const { imageUrl, state } = photo;
  const addresses = state === 'rejected' ? [] : [smallCopyOf(imageUrl), ...(whole ? [imageUrl] : [])];
  return (
    <Framed look={photo} size={size}>
      <Icon name={state === 'rejected' ? 'eye-off-outline' : 'image-outline'} size={32} />
      {addresses.map((address) => (
        <Layer
          key={address}
          address={address}
          isPublic={state === 'approved'}
          fit={whole ? 'contain' : 'cover'}
        />
      ))}
    </Framed>
  );
}
