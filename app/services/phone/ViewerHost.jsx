import { useMemo } from "react";
import { WebView } from "react-native-webview";

import { COLORS } from "../../theme.js";

// An address outside this list would be opened in the phone's browser, not refused.
const EVERY_ORIGIN = ["*"];
const DARK = { backgroundColor: COLORS.page };

const isThePageItself = ({ url }) => url === "about:blank";

export default function ViewerHost({ ref, html, label, onMessage, onGone }) {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      ref={ref}
      aria-label={label}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePageItself}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onGone}
      onRenderProcessGone={onGone}
      onContentProcessDidTerminate={onGone}
      // A drag belongs to the camera, not to this view or to a list around it.
      nestedScrollEnabled
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      style={DARK}
    />
  );
}
