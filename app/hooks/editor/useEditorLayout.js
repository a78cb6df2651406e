import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useTheme } from "../../context/ThemeContext.jsx";

const LEAST_FLANKED_BOARD = 480;
const LEAST_KEYBOARD = 100;
const TALL = 690;

function layoutOf({ wide, widths }, { width, height }) {
  if (!wide) return "deck";
  if (width - widths.palette - widths.inspector >= LEAST_FLANKED_BOARD && width > height)
    return "flanked";
  return height > 0.8 * width ? "below" : "side";
}

/**
 * How the editor uses its room; give `onLayout` to the view that it fills. `layout` is an id in
 * EditorLayout. `room` is "tall", "short", or "cramped" while a keyboard is on screen.
 */
export function useEditorLayout() {
  const { keyboard } = useServices();
  const theme = useTheme();
  const size = useWindowDimensions();
  const [measured, setMeasured] = useState({ height: size.height - theme.sizes.bar });

  // In a browser the keyboard shrinks the window. A new layout then would unmount the field in use.
  const [kept, setKept] = useState({});
  const isHeld = kept.width === size.width && keyboard.isTyping();
  const layout = isHeld ? kept.layout : layoutOf(theme, size);
  if (kept.layout !== layout || kept.width !== size.width) setKept({ layout, width: size.width });

  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (height === 0) return;
    const hasShrunk = height < measured.height - LEAST_KEYBOARD;
    if (keyboard.isTyping() && width === measured.width) setMeasured({ ...measured, hasShrunk });
    else setMeasured({ width, height });
  }

  const openRoom = measured.height < TALL ? "short" : "tall";
  return { layout, room: measured.hasShrunk ? "cramped" : openRoom, onLayout };
}
