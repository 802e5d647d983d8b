import { useState } from 'react';

export interface SheetRequestState<Request> {
  /** Kept after `close`, so that the sheet has content during its exit animation. */
  request: Request | null;
  isVisible: boolean;
  open: (request: Request) => void;
  close: () => void;
}

/** The state of a sheet that several actions open, each with its own content. */
export function useSheetRequest<Request>(): SheetRequestState<Request> {
  const [request, setRequest] = useState<Request | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    request,
    isVisible,
    open: (nextRequest) => {
      setRequest(nextRequest);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
