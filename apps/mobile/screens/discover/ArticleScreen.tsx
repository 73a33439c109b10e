import { showDay } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, Column, Loaded, NothingHere, Screen } from '../../components';
import { RichText } from '../../components/content/RichText';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useArticle } from '../../stores/articles';
import { isWithdrawn } from '../../stores/events';

export function ArticleScreen({ route }: ScreenProps<'NewsArticle' | 'DiscoverArticle'>): ReactNode {
  const copy = useArticle(route.params.articleId);
  if (isWithdrawn(copy)) {
    return (
      <Screen>
        <NothingHere
          icon="newspaper-outline"
          title="This article is not available"
          message="It may have been taken down. Discover has the latest."
          action={{ label: 'Go to Discover', onPress: () => openTab('Discover') }}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded copy={copy}>
        {({ section, title, body, publishedAt }) => (
          <Column space="base">
            <Column>
              {section === 'news' && (
                <AppText variant="label">{showDay(publishedAt, 'EEEE d MMMM yyyy')}</AppText>
              )}
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            </Column>
            <RichText text={body} />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
