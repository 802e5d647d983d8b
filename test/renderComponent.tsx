import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider, ToastProvider } from '@/components';
import type { Language } from '@/domain/locale';
import { createLocalization } from '@/locales/localization';
import { LocalizationContext } from '@/locales/LocalizationContext';

import { US_LOCALE } from './builders';

const TIMER_STEP_MS = 100;

/** Renders a design-system component with its providers and without the app's data. */
export function renderComponent(element: ReactElement, language: Language = 'en') {
  const localization = createLocalization(language, US_LOCALE);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <LocalizationContext value={localization}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </LocalizationContext>
    );
  }

  return render(element, { wrapper: Providers });
}

/** Advances fake timers in steps, so that timers started by the resulting renders also run. */
export async function advanceTimers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}
