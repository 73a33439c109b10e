import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loaded, Screen, Section, StaleNotice } from '../../components';
import { ArticleRow } from '../../components/discover/ArticleRow';
import { AtVenue } from '../../components/discover/AtVenue';
import { DiscoverTiles } from '../../components/discover/DiscoverTiles';
import { discoverLists } from '../../stores/articles';
import { venueCopies } from '../../stores/events';

const NO_ARTICLES = {
  icon: 'information-circle-outline',
  title: 'No visitor information yet',
  message: 'Advice on bags, access and parking will appear here. Until then, ask any steward.',
} as const;

export const DiscoverScreen = (): ReactNode => (
  <AtVenue title="Discover">{(venueId) => <Discover venueId={venueId} />}</AtVenue>
);

function Discover({ venueId }: { venueId: string }): ReactNode {
  const { navigate } = useNavigation();
  const venue = venueCopies.useCopy({}).data?.find(({ id }) => id === venueId);
  const copy = discoverLists.useCopy({ params: { venueId } });
  return (
    <Screen title="Discover" subtitle={venue?.name} onRefresh={copy.refresh}>
      {copy.data && <StaleNotice copy={copy} />}
      <DiscoverTiles />
      <Section label="Good to know">
        <Loaded copy={copy} quiet empty={NO_ARTICLES}>
          {(articles) =>
            articles.map((article) => (
              <ArticleRow
                key={article.id}
                article={article}
                onPress={() => navigate('DiscoverArticle', { articleId: article.id })}
              />
            ))
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
