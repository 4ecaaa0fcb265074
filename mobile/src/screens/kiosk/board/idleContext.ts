import { createContext } from 'react';

/** True while nobody is using the dashboard, so that it may scroll and reorder by itself. */
export const IdleContext = createContext(false);
