import type { Scenes } from './scene';

export const documentsScenes: Scenes = {};
