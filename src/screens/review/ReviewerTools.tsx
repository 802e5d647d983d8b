import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, ListGroup, ListRow, Row, Stack, Text, useToast } from '@/components';
import type { CrewMember } from '@/domain/crew/account';
import { useRemoveLogo, useShareJoinCode, useUploadLogo } from '@/hooks/organization';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { PayrollExportRow } from './PayrollExportRow';
import { ConfirmedActionRow } from '../account/ConfirmedActionRow';
import { OrganizationLogo } from '../account/OrganizationCard';

function InviteGroup(invitation: { orgName: string; joinCode: string }): ReactElement {
  const { t } = useLocalization();
  const shareJoinCode = useShareJoinCode();
  return (
    <ListGroup title={t('review.invite.title')}>
      <Row style={styles.inviteRow}>
        <Stack flex gap="none">
          <Text variant="caption" tone="secondary">
            {t('review.invite.code')}
          </Text>
          <Text selectable variant="heading" weight="semibold" style={styles.joinCode}>
            {invitation.joinCode}
          </Text>
        </Stack>
        <IconButton
          icon="share-outline"
          label={t('review.invite.share')}
          onPress={() => shareJoinCode.mutate(invitation)}
        />
      </Row>
    </ListGroup>
  );
}

/** What a reviewer manages besides decisions: the join code, the payroll export and the logo. */
export function ReviewerTools({ reviewer }: { reviewer: CrewMember }): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const uploadLogo = useUploadLogo();
  const removeLogo = useRemoveLogo();
  const { orgName, joinCode } = reviewer;
  const hasLogo = reviewer.logoVersion !== null;

  function chooseLogo(): void {
    uploadLogo.run(undefined, (wasUploaded) => {
      if (wasUploaded) showToast({ message: t('review.logo.saved') });
    });
  }

  return (
    <>
      {joinCode ? <InviteGroup orgName={orgName} joinCode={joinCode} /> : null}
      <ListGroup title={orgName}>
        <PayrollExportRow />
        <ListRow
          leading={<OrganizationLogo member={reviewer} size={32} />}
          title={t(hasLogo ? 'review.logo.change' : 'review.logo.add')}
          subtitle={t(uploadLogo.isPending ? 'review.logo.uploading' : 'review.logo.hint')}
          disabled={uploadLogo.isPending}
          onPress={chooseLogo}
        />
        {hasLogo && (
          <ConfirmedActionRow
            icon="trash"
            tone="danger"
            title={t('review.logo.remove')}
            action={removeLogo}
            successMessage={t('review.logo.removed')}
            confirmation={{
              title: t('review.logo.removeTitle'),
              message: t('review.logo.removeMessage'),
              confirmLabel: t('review.logo.remove'),
              destructive: true,
            }}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  inviteRow: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.md },
  joinCode: { letterSpacing: 2 },
});
