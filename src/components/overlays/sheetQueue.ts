import { Platform } from 'react-native';

// iOS drops a request to present a Modal or a native screen while another Modal is being dismissed.
// That constraint holds for the whole process, so this state is global too.
let closingSheetCount = 0;
const pendingCallbacks = new Set<() => void>();
/** The open sheets at each nesting depth, in order of opening. Only the first is presented. */
const queuesByDepth: (() => void)[][] = [];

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

/**
 * Calls `presentSheet` as soon as a sheet at nesting `depth` can be presented. An iOS view controller
 * presents one Modal at a time and drops a second request, so there a sheet also waits for open
 * siblings. Returns the function to call when the sheet is no longer open.
 */
export function enqueueSheet(depth: number, presentSheet: () => void): () => void {
  if (Platform.OS !== 'ios') return runAfterSheetsClose(presentSheet);

  const queue = (queuesByDepth[depth] ??= []);
  let cancelPresentation: (() => void) | undefined;
  function requestPresentation(): void {
    cancelPresentation = runAfterSheetsClose(presentSheet);
  }

  queue.push(requestPresentation);
  if (queue.length === 1) requestPresentation();
  return () => {
    cancelPresentation?.();
    const index = queue.indexOf(requestPresentation);
    queue.splice(index, 1);
    if (index === 0) queue[0]?.();
  };
}
