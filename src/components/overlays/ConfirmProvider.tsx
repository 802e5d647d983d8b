import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { ConfirmStateContext } from './ConfirmOutlet';
import { type ConfirmOptions, ConfirmSheet } from './ConfirmSheet';
import { useOutletRegistry } from './outlets';
import { runAfterSheetsClose } from './sheetQueue';

/**
 * Resolves after the sheet has closed, so the caller may navigate at once. A request that is
 * replaced by a newer one resolves to false.
 */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
  answer?: boolean;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const registry = useOutletRegistry();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const latestResolveRef = useRef<ConfirmRequest['resolve']>(null);

  const confirm = useCallback<Confirm>((options) => {
    latestResolveRef.current?.(false);
    return new Promise((resolve) => {
      latestResolveRef.current = resolve;
      setRequest({ options, resolve });
    });
  }, []);

  const recordAnswer = useCallback((answer: boolean) => {
    setRequest((current) => current && { ...current, answer: current.answer ?? answer });
  }, []);

  useEffect(() => {
    if (request?.answer === undefined) return;
    const { resolve, answer } = request;
    return runAfterSheetsClose(() => resolve(answer));
  }, [request]);

  const state = useMemo(
    () => ({
      registry,
      sheetProps: request && {
        ...request.options,
        visible: request.answer === undefined,
        onAnswer: recordAnswer,
      },
    }),
    [recordAnswer, registry, request],
  );

  return (
    <ConfirmContext value={confirm}>
      <ConfirmStateContext value={state}>{children}</ConfirmStateContext>
      {!registry.activeId && state.sheetProps && <ConfirmSheet {...state.sheetProps} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}
