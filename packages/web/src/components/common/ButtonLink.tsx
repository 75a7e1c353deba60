// A link that looks like a button.

import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { ButtonAppearance } from './Button';
import styles from './Button.module.css';

interface ButtonLinkProps extends ButtonAppearance {
  to: string;
}

export default function ButtonLink({
  to,
  variant = 'primary',
  icon: Icon,
  children,
}: ButtonLinkProps): ReactNode {
  return (
    <Link to={to} className={styles[variant]}>
      {Icon && <Icon size={20} />}
      {children}
    </Link>
  );
}
