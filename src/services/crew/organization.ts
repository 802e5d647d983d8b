import type { Account } from '@/domain/crew/account';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { changeAccount } from './account';
import { callApi } from './callApi';

export function joinOrganization(context: AppContext, code: string): Promise<void> {
  return changeAccount(context, (api) => api.joinOrganization(code));
}

/** The server removes pending submissions, and the sync that follows unlocks their entries. */
export function leaveOrganization(context: AppContext): Promise<void> {
  return changeAccount(context, (api) => api.leaveOrganization());
}

/** Returns the logo as a data URI, which keeps it out of the system's image cache on disk. */
export async function fetchLogoUri(context: AppContext, account: Account): Promise<string> {
  const bytes = new Uint8Array(await callApi(context, account, (api) => api.getLogo()));
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/png;base64,${btoa(binaryText)}`;
}

/** Resolves to false when the user cancels the picker. */
export async function pickAndUploadLogo(context: AppContext): Promise<boolean> {
  const image = await context.filePicker.pickImage();
  if (image) await changeAccount(context, (api) => api.uploadLogo(image.blob));
  return image !== null;
}

export function removeLogo(context: AppContext): Promise<void> {
  return changeAccount(context, (api) => api.deleteLogo().then(() => ({ logoVersion: null })));
}

export function shareJoinCode(
  context: AppContext,
  invitation: { orgName: string; joinCode: string },
): Promise<void> {
  const { t } = getLocalization(context);
  return context.sharing.shareMessage(t('review.invite.message', invitation));
}
