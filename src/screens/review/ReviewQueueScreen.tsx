import { type ReactElement, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  ListGroup,
  ListGroupItem,
  SegmentedControl,
  Skeleton,
  Stack,
  StackPage,
} from '@/components';
import type { CrewMember } from '@/domain/crew/account';
import type { ReviewSubmission } from '@/domain/crew/review';
import { useReviewHistory, useReviewQueue } from '@/hooks/review';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { PayrollExportRow } from './PayrollExportRow';
import { QueueTotals } from './QueueTotals';
import { ReviewerGate } from './ReviewerGate';
import { ReviewerTools } from './ReviewerTools';
import { ReviewRow } from './ReviewRow';
import { QueryErrorState, StaleDataBanner } from '../submissions/QueryStates';
import { ServerList } from '../submissions/ServerList';

const TABS = ['pending', 'reviewed'] as const;
const ROW_HEIGHT = 64;

function ReviewList({ reviewer }: { reviewer: CrewMember }): ReactElement {
  const { t } = useLocalization();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const showsPending = tab === 'pending';
  const queueQuery = useReviewQueue(reviewer);
  const historyQuery = useReviewHistory(reviewer, !showsPending);
  const query = showsPending ? queueQuery : historyQuery;
  const submissions = query.data?.pages.flatMap((page) => page.items) ?? [];

  /** Pending submissions share a card per member. Reviewed ones all share one. */
  function isInSameGroup(submission: ReviewSubmission, otherIndex: number): boolean {
    const other = submissions[otherIndex];
    return other !== undefined && (!showsPending || other.userId === submission.userId);
  }

  function renderRow({ item, index }: ListRenderItemInfo<ReviewSubmission>): ReactElement {
    const isFirst = !isInSameGroup(item, index - 1);
    return (
      <View style={isFirst && styles.section}>
        <ListGroupItem isFirst={isFirst} isLast={!isInSameGroup(item, index + 1)}>
          <ReviewRow submission={item} />
        </ListGroupItem>
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (query.isPending) return <Skeleton height={ROW_HEIGHT} count={3} />;
    if (query.isLoadingError) return <QueryErrorState query={query} />;
    return (
      <EmptyState
        icon={showsPending ? 'checkmark-done' : 'archive'}
        tone={showsPending ? 'success' : 'primary'}
        title={t(`review.empty.${tab}.title`)}
        message={t(`review.empty.${tab}.message`)}
      />
    );
  }

  const header = (
    <Stack>
      {query.isError && query.data && <StaleDataBanner query={query} />}
      {!queueQuery.isLoadingError && <QueueTotals totals={queueQuery.data?.pages[0]?.totals} />}
      <SegmentedControl
        label={t('review.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`review.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {!showsPending && submissions.length > 0 && (
        <ListGroup>
          <PayrollExportRow />
        </ListGroup>
      )}
    </Stack>
  );
  const footer = (
    <Stack style={styles.section}>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'review.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {showsPending && <ReviewerTools reviewer={reviewer} />}
    </Stack>
  );

  return (
    <ServerList
      data={submissions}
      refetch={query.refetch}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.section}>{renderEmptyState()}</View>}
      ListFooterComponent={footer}
    />
  );
}

export function ReviewQueueScreen({ navigation }: StackScreenProps<'ReviewQueue'>): ReactElement {
  const { t } = useLocalization();
  return (
    <ReviewerGate>
      {(reviewer) => (
        <StackPage title={t('review.title')} onBack={navigation.goBack} scrollable={false}>
          <ReviewList reviewer={reviewer} />
        </StackPage>
      )}
    </ReviewerGate>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
