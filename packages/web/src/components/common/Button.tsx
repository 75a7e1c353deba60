// A button. While busy it shows a spinner and ignores clicks, but keeps the
// keyboard focus, which a disabled button would lose.

import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Button.module.css';

export interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'outline' | 'danger' | 'dangerOutline';
  icon?: LucideIcon;
  children: ReactNode;
}

interface ButtonProps extends ButtonAppearance {
  type?: 'button' | 'submit';
  isBusy?: boolean;
  isDisabled?: boolean;
  onClick?: () => void;
}

export default function Button({
  variant = 'primary',
  icon: Icon,
  type = 'button',
  isBusy = false,
  isDisabled = false,
  onClick,
  children,
}: ButtonProps): ReactNode {
  return (
    <button
      type={type}
      className={styles[variant]}
      disabled={isDisabled}
      aria-busy={isBusy}
      onClick={event => (isBusy ? event.preventDefault() : onClick?.())}
    >
      {isBusy ? (
        <LoaderCircle size={20} className={styles.spinner} />
      ) : (
        Icon && <Icon size={20} />
      )}
      {children}
    </button>
  );
}
