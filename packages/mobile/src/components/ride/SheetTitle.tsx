// The name of a ride or route in a sheet. A long one is set smaller, so that the
// figures below it stay in view.

import type { ReactNode } from 'react';
import AppText from '../common/AppText';

const MAX_LARGE_TITLE_LENGTH = 30;

interface SheetTitleProps {
  title: string;
}

export default function SheetTitle({ title }: SheetTitleProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'figure'}
    >
      {title}
    </AppText>
  );
}
