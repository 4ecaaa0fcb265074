import type { ReactNode } from 'react';

/** The content of a Text that is a picture, such as an initial, and not part of any label. */
export function DecorativeText({ text }: { text: string }): ReactNode {
  return text;
}
