import type { Scenes } from './scene';

export const settingsScenes: Scenes = {};
