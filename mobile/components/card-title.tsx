import type { ReactElement } from 'react';
import { AppText } from './app-text';

export function CardTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" colour="muted">
      {title}
    </AppText>
  );
}
