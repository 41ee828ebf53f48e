/** A row of pills of which one is chosen. Each option is a value and its label. */
export function Choices({ label, options, value, onChange }) {
  return (
    <div className="row" role="group" aria-label={label}>
      {options.map(([option, name]) => (
        <button
          key={option}
          className="pill"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
