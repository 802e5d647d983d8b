import type { PermissionName } from '@/domain/permissions';

import type { TestApp } from './testApp';

/** Grants each later system dialog except `deniedNames`. The returned list records the dialogs. */
export function mockPermissionDialogs(
  app: TestApp,
  deniedNames: PermissionName[] = [],
): PermissionName[] {
  const dialogNames: PermissionName[] = [];
  app.device.permissions.dialog.subscribe((dialog) => {
    if (!dialog) return;
    dialogNames.push(dialog.name);
    dialog.answer(!deniedNames.includes(dialog.name));
  });
  return dialogNames;
}
