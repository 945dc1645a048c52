import { t } from '@lingui/core/macro';
import { adoptSuggestion, listEvents, listReviews, type SessionReview } from '@risk-guardian/core/wire';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, failureMessage, refresh, usePages } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { useRuleEditing } from '@/components/rules/use-rule-editing';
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

export function Reviews({ account }: { account: KnownAccount }): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError } =
    usePages(listReviews, { params: { accountId: account.id }, query: {} });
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
        <Review key={review.date} review={review} account={account} />
      ))}
      {isFetchNextPageError && <Banner tone="warning" message={failureMessage(error)} />}
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t`Earlier sessions`}
          loading={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </>
  );
}

function Review({ review, account }: { review: SessionReview; account: KnownAccount }): ReactElement {
  const day = review.isOngoing ? t`Today so far` : formatDate(review.date, 'EEEE d MMM');
  return (
    <Card
      label={day}
      accessory={<Money pnl variant="strong" amount={review.net} currency={account.currency} />}
    >
      <Bullets points={review.highlights} />
      {review.suggestion && <Suggestion account={account} {...review.suggestion} />}
    </Card>
  );
}

type SuggestionProps = NonNullable<SessionReview['suggestion']> & { account: KnownAccount };

function Suggestion({ account, title, why, rule, isInForce }: SuggestionProps): ReactElement {
  const { save, isSaving } = useRuleEditing(account);
  const [problem, setProblem] = useState<string | null>(null);

  async function adopt(): Promise<void> {
    const outcome = await save(rule, {
      summary: title,
      send: () => call(adoptSuggestion, { params: { accountId: account.id }, body: { rule } }),
    });
    setProblem(outcome.isSaved ? null : outcome.problem);
    if (!outcome.isSaved) return;
    toast({ title: t`Added to your rules` });
    await refresh(listReviews, listEvents);
  }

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
          {problem !== null && <Banner tone="danger" message={problem} />}
          <Button small label={t`Add as rule`} loading={isSaving} onPress={adopt} />
        </>
      )}
    </View>
  );
}
