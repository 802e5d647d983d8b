import type { ReactElement } from 'react';

import { Card, type CardProps } from '@/components';
import { useIsNarrowWindow } from '@/hooks/windowSize';

/** A hero card whose padding shrinks in a narrow window, so that its labels stay on one line. */
export function HeroCard(cardProps: Omit<CardProps, 'hero' | 'padding'>): ReactElement {
  return <Card {...cardProps} hero padding={useIsNarrowWindow() ? 'lg' : undefined} />;
}
