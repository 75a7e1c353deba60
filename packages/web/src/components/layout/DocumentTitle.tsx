// Names the page in the browser's tab and history.

import type { ReactNode } from 'react';

interface DocumentTitleProps {
  title: string;
}

export default function DocumentTitle({
  title,
}: DocumentTitleProps): ReactNode {
  return <title>{`${title} · Quadrello`}</title>;
}
