// A labelled text input with its error below it.

import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './TextField.module.css';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  errorMessage?: string;
}

export default function TextField({
  label,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputId = useId();
  const errorId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={inputId}>{label}</label>
      <input
        id={inputId}
        aria-invalid={Boolean(errorMessage)}
        aria-describedby={errorMessage && errorId}
        {...inputProps}
      />
      {errorMessage && (
        <p id={errorId} role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  );
}
