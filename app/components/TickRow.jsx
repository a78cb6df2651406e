import Icon from "./Icon.jsx";
import Row from "./Row.jsx";

export default function TickRow({ value, onChange, ...row }) {
  const box = (
    <Icon name={value ? "checkbox" : "square-outline"} tone={value ? "accent" : "faint"} />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      ticks
      leading={box}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}
