import type { ReactNode } from 'react';

interface Field<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <details className="sim-group" open>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}

/** One of a few values, each with its caption. */
export function Choice<Value extends string>({
  label,
  value,
  onChange,
  options,
}: Field<Value> & { options: Record<NoInfer<Value>, string> }) {
  return (
    <div className="sim-row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="sim-choice">
        {Object.entries<string>(options).map(([option, caption]) => (
          <button
            key={option}
            aria-pressed={option === value}
            onClick={() => onChange(option as Value)}
          >
            {caption}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Slider({
  label,
  value,
  onChange,
  max,
  step,
  shown,
}: Field<number> & { max: number; step: number; shown: string }) {
  return (
    <label className="sim-row">
      <span>{label}</span>
      <input
        type="range"
        aria-label={label}
        {...{ value, max, step }}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <b>{shown}</b>
    </label>
  );
}

export function Fault({ label, value, onChange }: Field<boolean>) {
  return (
    <label className="sim-fault">
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
