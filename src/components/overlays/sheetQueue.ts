// iOS drops a request to present a Modal or a native screen while another Modal is being dismissed.
// That constraint holds for the whole process, so this state is global too.
let closingSheetCount = 0;
const pendingCallbacks = new Set<() => void>();

/** Marks a sheet as closing until the returned function is called. */
export function registerClosingSheet(): () => void {
  closingSheetCount += 1;
  return () => {
    closingSheetCount -= 1;
    if (closingSheetCount > 0) return;
    const callbacks = [...pendingCallbacks];
    pendingCallbacks.clear();
    callbacks.forEach((callback) => callback());
  };
}

/** Calls `callback` as soon as no sheet is closing. Returns the function that cancels the call. */
export function runAfterSheetsClose(callback: () => void): () => void {
  if (closingSheetCount === 0) callback();
  else pendingCallbacks.add(callback);
  return () => {
    pendingCallbacks.delete(callback);
  };
}
