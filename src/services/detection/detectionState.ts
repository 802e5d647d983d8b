export type DetectionState = object;

export function createDetectionState(): DetectionState {
  return {};
}
