import type { ReactElement } from 'react';
import { type Action, Button } from '../button';

export function WaysOut({ actions }: { actions: Action[] }): ReactElement {
  return (
    <>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'quiet'} {...action} />
      ))}
    </>
  );
}
