import { useState } from "react";
import { Image } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import { useOnceSteady } from "../../hooks/useOnceSteady.js";
import SchemePreview from "../board/SchemePreview.jsx";

// iOS has no pixels to give until it has painted the view.
const PAINT_MS = 500;

function CachedPreview({ path, scheme, ...size }) {
  const { previews } = useServices();
  const [uri, setUri] = useState(() => previews.find(path));
  const [svg, setSvg] = useState(null);

  // A picture that could not be kept is simply drawn again next time.
  const keep = (base64) => base64 && previews.write(path, base64).catch(() => {});
  useOnceSteady(svg, PAINT_MS, () => svg.toDataURL(keep));

  if (!uri) return <SchemePreview scheme={scheme} palette="light" onDrawn={setSvg} {...size} />;
  return (
    <Image
      aria-hidden
      testID="preview-png"
      source={{ uri }}
      style={size}
      onError={() => setUri(null)}
    />
  );
}

/** A saved scheme on paper white. A phone keeps the picture at `path`, to spare tracing it again. */
export default function SavedPreview({ path, ...picture }) {
  const { previews } = useServices();
  if (previews && path) return <CachedPreview key={path} path={path} {...picture} />;
  return <SchemePreview palette="light" {...picture} />;
}
