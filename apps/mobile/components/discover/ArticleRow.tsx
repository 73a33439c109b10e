import { showDay, type ArticleCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, ListRow } from '..';

interface Props {
  article: ArticleCard;
  dated?: boolean;
  onPress: () => void;
}

export function ArticleRow({ article, dated, onPress }: Props): ReactNode {
  return (
    <ListRow title={article.title} onPress={onPress}>
      {article.opening ? (
        <AppText ink="meta" numberOfLines={2}>
          {article.opening}
        </AppText>
      ) : null}
      {dated && <AppText variant="small">{showDay(article.publishedAt, 'd MMM yyyy')}</AppText>}
    </ListRow>
  );
}
