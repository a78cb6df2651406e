import { useCallback, useState } from "react";
import { Image } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import SchemePreview from "../board/SchemePreview.jsx";

function CachedPreview({ path, scheme, ...size }) {
  const { previews } = useServices();
  const [uri, setUri] = useState(() => previews.find(path));
  // A picture that could not be kept is simply drawn again next time.
  const keep = useCallback(
    (svg) => svg.toDataURL((base64) => base64 && previews.write(path, base64).catch(() => {})),
    [path, previews],
  );

  if (!uri) return <SchemePreview scheme={scheme} palette="light" onDrawn={keep} {...size} />;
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
