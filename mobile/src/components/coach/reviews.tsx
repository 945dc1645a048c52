import { t } from '@lingui/core/macro';
import {
  adoptSuggestion,
  listAccounts,
  listEvents,
  listReviews,
  type SessionReview,
} from '@risk-guardian/core/wire';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, usePages, useWrite } from '@/api';
import {
  Badge,
  Banner,
  Bullets,
  Button,
  Card,
  EmptyStateCard,
  LoadFailure,
  Money,
  Skeleton,
  Text,
  toast,
} from '@/components/ui';
import { formatDate } from '@/lib/format';

export function Reviews({ accountId, currency }: { accountId: string; currency: string }): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError } =
    usePages(listReviews, { params: { accountId }, query: {} });
  if (!data)
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={2} height={140} />;
  const reviews = data.pages.flatMap((page) => page.reviews);
  if (reviews.length === 0) {
    return (
      <EmptyStateCard
        icon={ClipboardList}
        title={t`No reviews yet`}
        message={t`Each day on which you close a trade gets a review here.`}
      />
    );
  }
  return (
    <>
      {reviews.map((review) => (
        <Review key={review.date} review={review} accountId={accountId} currency={currency} />
      ))}
      {isFetchNextPageError && <Banner tone="warning" message={failureMessage(error)} />}
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t`Earlier sessions`}
          loading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </>
  );
}

function Review({
  review,
  accountId,
  currency,
}: {
  review: SessionReview;
  accountId: string;
  currency: string;
}): ReactElement {
  const day = review.isOngoing ? t`Today so far` : formatDate(review.date, 'EEEE d MMM');
  return (
    <Card label={day} accessory={<Money pnl variant="strong" amount={review.net} currency={currency} />}>
      <Bullets points={review.highlights} />
      {review.suggestion && <Suggestion accountId={accountId} {...review.suggestion} />}
    </Card>
  );
}

type SuggestionProps = NonNullable<SessionReview['suggestion']> & { accountId: string };

function Suggestion({ accountId, title, why, rule, isInForce }: SuggestionProps): ReactElement {
  const adoption = useWrite(adoptSuggestion, {
    refreshes: [listReviews, listAccounts, listEvents],
    onSuccess: () => toast({ title: t`Added to your rules` }),
  });
  return (
    <View className="gap-2 rounded-touch bg-well p-3">
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{why}</Text>
      </View>
      {isInForce ? (
        <View className="flex-row">
          <Badge label={t`In your rules`} tone="success" icon={Check} />
        </View>
      ) : (
        <>
          {adoption.error && <Banner tone="danger" message={failureMessage(adoption.error)} />}
          <Button
            small
            label={t`Add as rule`}
            loading={adoption.isPending}
            onPress={() => adoption.mutate({ params: { accountId }, body: { rule } })}
          />
        </>
      )}
    </View>
  );
}
