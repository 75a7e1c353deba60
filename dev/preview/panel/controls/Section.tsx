// A titled card of the control panel.

import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  icon: LucideIcon;
  children: ReactNode;
}

export default function Section({
  title,
  icon: Icon,
  children,
}: SectionProps): ReactElement {
  return (
    <section className="section" aria-label={title}>
      <h2>
        <Icon size={16} aria-hidden />
        {title}
      </h2>
      {children}
    </section>
  );
}
