import type { ReactElement } from 'react';

import { useDeleteAccount, useSignOut } from '@/hooks/account';
import { useLeaveOrganization } from '@/hooks/organization';
import { useCrewNotices } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

import { ConfirmedActionRow } from './ConfirmedActionRow';

export function LeaveOrganizationRow({ orgName }: { orgName: string }): ReactElement {
  const { t } = useLocalization();
  const leaveOrganization = useLeaveOrganization();
  return (
    <ConfirmedActionRow
      icon="person-remove"
      tone="warning"
      title={t('account.leave.action')}
      action={leaveOrganization}
      successMessage={t('account.leave.done', { orgName })}
      confirmation={{
        title: t('account.leave.title', { orgName }),
        message: t('account.leave.message'),
        confirmLabel: t('account.leave.confirm'),
        destructive: true,
      }}
    />
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useLocalization();
  const signOut = useSignOut();
  const { waitingCount } = useCrewNotices();
  return (
    <ConfirmedActionRow
      icon="log-out"
      tone="neutral"
      title={t('account.signOut.action')}
      action={signOut}
      successMessage={t('account.signOut.done')}
      confirmation={{
        title: t('account.signOut.title'),
        message:
          waitingCount > 0
            ? t('account.signOut.unsentMessage', { count: waitingCount })
            : t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      }}
    />
  );
}

export function DeleteAccountRow({ email }: { email: string }): ReactElement {
  const { t } = useLocalization();
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmedActionRow
      icon="trash"
      tone="danger"
      titleTone="danger"
      title={t('account.delete.action')}
      action={deleteAccount}
      successMessage={t('account.delete.done')}
      confirmation={{
        title: t('account.delete.title'),
        message: t('account.delete.message', { email }),
        confirmLabel: t('account.delete.action'),
        destructive: true,
      }}
    />
  );
}
