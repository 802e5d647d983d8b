import type { PreviewApp } from './previewApp';

/** Subscribes in the fake store. Call it after `app.open`, while online. */
export function grantPro(app: PreviewApp) {
  return app.page.evaluate(async () => {
    const context = await window.previewControls.loadContext();
    window.previewControls.device.billing.activateSubscription();
    await context.tasks.waitUntilIdle();
  });
}

export function expirePro(app: PreviewApp) {
  return app.page.evaluate(async () => {
    const context = await window.previewControls.loadContext();
    window.previewControls.device.billing.expireSubscription();
    await context.tasks.waitUntilIdle();
  });
}
