import Text from "../Text.jsx";

/** A few quiet words on what an instrument shows. */
export default function Remark({ children }) {
  return (
    <Text variant="detail" tone="muted">
      {children}
    </Text>
  );
}
