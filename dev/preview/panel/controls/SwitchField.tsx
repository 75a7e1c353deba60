// A labelled on/off switch.

import type { ReactElement } from 'react';

interface SwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function SwitchField({
  label,
  isOn,
  onChange,
}: SwitchFieldProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
