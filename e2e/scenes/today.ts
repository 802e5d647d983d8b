import type { Scenes } from './scene';

export const todayScenes: Scenes = {};
