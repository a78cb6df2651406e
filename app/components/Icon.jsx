import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "../context/ThemeContext.jsx";

export default function Icon({ name, tone = "text", small, style }) {
  const { colors, sizes } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={colors[tone]}
      size={small ? sizes.smallIcon : sizes.icon}
      style={style}
    />
  );
}
