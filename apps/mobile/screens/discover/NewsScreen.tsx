import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, Column, Loaded, Screen } from '../../components';
import { ArticleRow } from '../../components/discover/ArticleRow';
import { AtVenue } from '../../components/discover/AtVenue';
import { newsPages } from '../../stores/articles';

const NO_NEWS = {
  icon: 'newspaper-outline',
  title: 'No news yet',
  message: 'Stories from the arena will appear here, so look again soon.',
} as const;

export const NewsScreen = (): ReactNode => <AtVenue>{(venueId) => <News venueId={venueId} />}</AtVenue>;

function News({ venueId }: { venueId: string }): ReactNode {
  const { navigate } = useNavigation();
  const [page, turnTo] = useState(1);
  const copy = newsPages.useCopy({ params: { venueId }, query: { page } });
  return (
    // The key starts each page at its top.
    <Screen key={page} onRefresh={copy.refresh}>
      {page > 1 && <Button kind="secondary" label="Newer stories" onPress={() => turnTo(page - 1)} />}
      <Loaded copy={copy} empty={NO_NEWS} isEmpty={({ items }) => items.length === 0}>
        {({ items }) => (
          <Column>
            {items.map((article) => (
              <ArticleRow
                key={article.id}
                dated
                article={article}
                onPress={() => navigate('NewsArticle', { articleId: article.id })}
              />
            ))}
          </Column>
        )}
      </Loaded>
      {copy.data?.hasOlder && (
        <Button kind="secondary" label="Older stories" onPress={() => turnTo(page + 1)} />
      )}
    </Screen>
  );
}
