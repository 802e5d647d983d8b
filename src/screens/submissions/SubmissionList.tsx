import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, FieldError, Skeleton, Stack } from '@/components';
import { type Account, isCrewMember } from '@/domain/crew/account';
import type { SubmissionRecord } from '@/domain/crew/history';
import { useCrewSync, useSubmissionHistory } from '@/hooks/submissions';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { DetachedLocksGroup } from './DetachedLocksGroup';
import { QueryErrorState, StaleDataBanner } from './QueryStates';
import { ServerList } from './ServerList';
import { SubmissionCard } from './SubmissionCard';
import { SubmissionSheet } from './SubmissionSheet';
import { OrganizationCard } from '../account/OrganizationCard';

const CARD_HEIGHT = 72;

export function SubmissionList({ account }: { account: Account }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation<StackScreenProps<'Submissions'>['navigation']>();
  const sync = useCrewSync(account);
  const history = useSubmissionHistory(account);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasContent = history.hasLoaded || history.records.length > 0;

  function openPeriod(record?: SubmissionRecord): void {
    navigation.popTo('Tabs', { screen: 'PayPeriod', params: { date: record?.periodStart } });
  }

  function renderEmptyState(): ReactElement {
    if (!hasContent) {
      return sync.isError ? (
        <QueryErrorState query={sync} />
      ) : (
        <Skeleton height={CARD_HEIGHT} count={4} />
      );
    }
    const isMember = isCrewMember(account);
    return (
      <EmptyState
        icon="paper-plane"
        title={t('submissions.empty.title')}
        message={t(isMember ? 'submissions.empty.message' : 'account.join.promptMessage')}
        action={{
          label: t(isMember ? 'submissions.empty.action' : 'account.join.promptAction'),
          onPress: isMember ? openPeriod : () => navigation.navigate('JoinOrganization'),
        }}
      />
    );
  }

  const header = (
    <Stack>
      {isCrewMember(account) && <OrganizationCard member={account} />}
      {sync.isError && hasContent && <StaleDataBanner query={sync} />}
      <DetachedLocksGroup />
    </Stack>
  );
  const footer = history.hasOlder ? (
    <Stack gap="xs" style={styles.footer}>
      {history.olderError && (
        <FieldError message={getErrorMessage(history.olderError, localization)} />
      )}
      <Button
        variant="plain"
        label={t('submissions.showOlder')}
        loading={history.isLoadingOlder}
        onPress={history.loadOlder}
      />
    </Stack>
  ) : null;

  return (
    <>
      <ServerList
        data={history.records}
        refetch={sync.refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={<Stack style={styles.emptyState}>{renderEmptyState()}</Stack>}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
          <SubmissionCard
            record={item}
            onShowDetails={() => setSelectedId(item.id)}
            onOpenPeriod={() => openPeriod(item)}
          />
        )}
      />
      <SubmissionSheet
        record={history.records.find((record) => record.id === selectedId) ?? null}
        onClose={() => setSelectedId(null)}
        onOpenPeriod={openPeriod}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
});
