import type { ReactNode } from 'react';
import { Column, Loaded, Screen } from '../../components';
import { MarkedAnswer } from '../../components/quiz/MarkedAnswer';
import { SignedInOnly } from '../../components/prizes/SignedInOnly';
import type { ScreenProps } from '../../navigation/types';
import { quizReviews } from '../../stores/quiz';

export function QuizReviewScreen({ route }: ScreenProps<'QuizReview'>): ReactNode {
  const copy = quizReviews.useCopy({ params: { id: route.params.quizId } });
  return (
    <Screen onRefresh={copy.refresh}>
      <SignedInOnly toSee="your answers">
        <Loaded copy={copy}>
          {(review) => (
            <Column>
              {review.map((marked, index) => (
                <MarkedAnswer key={index} marked={marked} />
              ))}
            </Column>
          )}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
