export function PlannedShiftEditorScreen(): null {
  return null;
}
