import { useLoaded } from "../hooks/useLoaded.js";
import { loadGestures } from "../loadPart.js";
import LoadingScreen from "./LoadingScreen.jsx";

/** The screen that `load()` exports by that name, fetched when it is first opened. It may be a `tab`. */
export function lazyScreen(load, name, { tab } = {}) {
  return function LazyScreen(props) {
    const { loaded, retry } = useLoaded(load);
    const Loaded = loaded?.[name];
    // It is in the same script as the screen, so it cannot fail once that has come.
    const Root = useLoaded(loadGestures, Boolean(loaded)).loaded?.GestureHandlerRootView;
    if (Loaded && Root)
      return (
        <Root>
          <Loaded {...props} />
        </Root>
      );
    return <LoadingScreen name={props.route.name} tab={tab} retry={retry} />;
  };
}
