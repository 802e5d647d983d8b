import type { PreviewApp } from '../previewApp';

/**
 * Opens the app, brings one screen into one state and waits until that state is visible. A scene
 * finds controls through `app.t`, because it also runs in Spanish.
 */
export type Scene = (app: PreviewApp) => Promise<void>;

/** Keys are `screen-state`, such as `today-running`, and become file names. */
export type Scenes = Record<string, Scene>;
