import type { ComponentType } from 'react';

/** Returns a root to show in place of the phone app, which only a browser does. CarPlay is not set up. */
export const startCarDisplay = (): ComponentType | undefined => undefined;
