import type { ReactElement } from 'react';

interface SelectControlProps<Value> {
  label: string;
  /** Values by their visible names. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectControl<const Value>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  const optionNames = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionNames.find(name => options[name] === value)}
        onChange={event => onChange(options[event.target.value])}
      >
        {optionNames.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
