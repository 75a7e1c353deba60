// A labelled group of radio buttons, each drawn as a selectable box.

import { useId, type ReactNode } from 'react';
import styles from './RadioGroup.module.css';

interface RadioOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

interface RadioGroupProps<Value> {
  legend: string;
  direction: 'row' | 'column';
  options: RadioOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export default function RadioGroup<Value extends string>({
  legend,
  direction,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactNode {
  const groupName = useId();
  return (
    <fieldset>
      <legend className={styles.legend}>{legend}</legend>
      <div className={styles[direction]}>
        {options.map(({ value, label, detail, isDisabled }) => (
          <label key={value} className={styles.option}>
            <input
              type="radio"
              name={groupName}
              checked={value === selectedValue}
              disabled={isDisabled}
              onChange={() => onSelect(value)}
            />
            <span>
              {label} {detail && <small>{detail}</small>}
            </span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}
