import { accountScenes } from './crewAccount';
import { reviewScenes } from './crewReview';
import { submissionScenes } from './crewSubmissions';
import type { Scenes } from './scene';

export const crewScenes: Scenes = { ...accountScenes, ...submissionScenes, ...reviewScenes };
