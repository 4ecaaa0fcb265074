import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const CONTROL_SELECTOR = 'button, [role=radio], [role=checkbox], [role=tab]';

/** Props for a container, so that in a browser the arrow keys move the focus among its controls. */
export function getArrowKeyProps(columnCount: number = 1): object {
  if (Platform.OS !== 'web') return {};
  const offsets: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: -columnCount,
    ArrowDown: columnCount,
  };
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
      const offset = offsets[event.key];
      // With a modifier, an arrow is the browser's Back or Forward.
      if (offset === undefined || event.altKey || event.metaKey) return;
      event.preventDefault();
      const controls = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(CONTROL_SELECTOR));
      controls[controls.indexOf(event.target as HTMLElement) + offset]?.focus();
    },
  };
}
