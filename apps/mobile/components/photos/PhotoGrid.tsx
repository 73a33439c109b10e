import { showDayAndClock, type Photo } from '@arena/shared';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  FailureNotice,
  Loaded,
  Notice,
  Row,
  Tag,
  Touchable,
  usePullToRefresh,
  type NothingHere,
} from '..';
import { useContentWidth } from '../../hooks/useContentWidth';
import { usePhotoPages } from '../../hooks/usePhotoPages';
import type { PhotoFeed } from '../../stores/photos';
import { gap } from '../../theme';
import { fitWithin, PORTRAIT } from './Framed';
import { PhotoSheet, type Removal } from './PhotoSheet';
import { PostedPhoto, STATE_TAGS } from './PostedPhoto';

const COLUMNS = 2;

interface Props {
  feed: PhotoFeed;
  empty: ComponentProps<typeof NothingHere>;
  /** Says under each photo how far it has got. */
  tagged?: boolean;
  /** Below the photos. */
  after?: ReactNode;
  onRemoved: (how: Removal) => void;
}

export function PhotoGrid({ feed, empty, tagged, after, onRemoved }: Props): ReactNode {
  const { shown, hasNewer, loadMore, backToTop, drop } = usePhotoPages(feed);
  const [opened, setOpened] = useState<Photo>();
  const refreshControl = usePullToRefresh(() => feed.first.refresh().then(backToTop));
  const width = (useContentWidth() - gap.tight * (COLUMNS - 1)) / COLUMNS;
  const size = fitWithin(PORTRAIT, { width, height: Infinity });

  function close({ id }: Photo, how: Removal): void {
    setOpened(undefined);
    if (how === 'blocked') backToTop();
    else drop(id);
    onRemoved(how);
  }

  const tile = (photo: Photo): ReactNode => (
    <Column space="hair" style={{ width }}>
      <Touchable
        aria-label={`${photo.own ? 'Your photo' : 'Photo'}, ${showDayAndClock(photo.createdAt)}`}
        onPress={() => setOpened(photo)}
      >
        <PostedPhoto photo={photo} size={size} />
      </Touchable>
      {tagged && (
        <Row style={styles.tag}>
          <Tag {...STATE_TAGS[photo.state]} />
        </Row>
      )}
    </Column>
  );

  return (
    <>
      <FlatList
        data={shown?.photos}
        numColumns={COLUMNS}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <>{tile(item)}</>}
        refreshControl={refreshControl}
        onEndReached={() => !loadMore.failure && loadMore.run()}
        onEndReachedThreshold={1}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column>
            <Loaded copy={feed.first} empty={empty} isEmpty={({ photos, next }) => !photos.length && !next}>
              {() =>
                hasNewer && (
                  <Notice text="There are new photos." action={{ label: 'Show', onPress: backToTop }} />
                )
              }
            </Loaded>
          </Column>
        }
        ListFooterComponent={
          <Column>
            <FailureNotice failure={loadMore.failure} />
            {shown?.next && (
              <Button kind="secondary" label="Show older" busy={loadMore.busy} onPress={loadMore.run} />
            )}
            {after}
          </Column>
        }
      />
      {opened && (
        <PhotoSheet
          photo={opened}
          onClose={() => setOpened(undefined)}
          onRemoved={(how) => close(opened, how)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.tight, paddingHorizontal: gap.base, paddingBottom: gap.base },
  row: { gap: gap.tight },
  tag: { paddingBottom: gap.hair },
});
