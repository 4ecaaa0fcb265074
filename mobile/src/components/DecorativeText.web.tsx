import type { ReactNode } from 'react';

/** Generated content is left out of copying, find-in-page and the visible label of the control around it. */
export function DecorativeText({ text }: { text: string }): ReactNode {
  return (
    <>
      <style href="decorative-text" precedence="default">
        {'[data-decorative-text]::before { content: attr(data-decorative-text); }'}
      </style>
      <span data-decorative-text={text} />
    </>
  );
}
