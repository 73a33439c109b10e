import type { Exclusive } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Loaded, Screen } from '../../components';
import { Cover } from '../../components/content/Cover';
import { EventAccent } from '../../components/content/EventAccent';
import { ReleaseCountdown } from '../../components/content/ReleaseCountdown';
import { RichText } from '../../components/content/RichText';
import { VideoPlayer } from '../../components/content/VideoPlayer';
import { WholePicture } from '../../components/content/WholePicture';
import { BackToHome } from '../../components/home/BackToHome';
import { useContentWidth } from '../../hooks/useContentWidth';
import type { ScreenProps } from '../../navigation/types';
import { isWithdrawn } from '../../stores/events';
import { useExclusive } from '../../stores/exclusives';
import { corner } from '../../theme';

export function ExclusiveScreen({ route }: ScreenProps<'Exclusive'>): ReactNode {
  const copy = useExclusive(route.params.contentId);
  if (isWithdrawn(copy)) {
    return (
      <BackToHome
        icon="eye-off-outline"
        title="This is not available"
        message="It may have been taken down. Home has the latest for your event."
      />
    );
  }
  return (
    <EventAccent eventId={copy.data?.eventId}>
      <Screen onRefresh={copy.refresh}>
        <Loaded copy={copy}>
          {(item) => (
            <Column key={item.id} space="base">
              <Lead item={item} />
              <Column>
                <AppText variant="label">{item.eventTitle}</AppText>
                <AppText variant="title" role="heading">
                  {item.title}
                </AppText>
                {item.teaser ? (
                  <AppText variant="heading" ink="meta" style={styles.teaser}>
                    {item.teaser}
                  </AppText>
                ) : null}
              </Column>
              {item.content ? <RichText text={item.content.body} /> : <ReleaseCountdown item={item} />}
            </Column>
          )}
        </Loaded>
      </Screen>
    </EventAccent>
  );
}

/** The video or the image itself, or else the cover. */
function Lead({ item }: { item: Exclusive }): ReactNode {
  const width = useContentWidth();
  const address = item.content?.mediaUrl;
  if (address && item.kind === 'video')
    return <VideoPlayer key={address} address={address} poster={item.coverUrl} title={item.title} />;
  if (address) return <WholePicture address={address} label={item.title} />;
  if (item.content && !item.coverUrl) return null;
  return <Cover item={item} locked={!item.content} width={width} style={styles.cover} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: corner.card },
  teaser: { fontWeight: '400' },
});
