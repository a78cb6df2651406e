// To a screen reader a drawing is one image. What it shows is read from the documented props of
// react-native-svg's components, and never from those of their native halves.
import { Path, Text } from "react-native-svg";

export const pathsIn = (view) => view.findAllByType(Path).map(({ props }) => props.d);

export const wordsIn = (view) => view.findAllByType(Text).map(({ props }) => props.children);

/** That of the Path which a test id has found. */
export const transformOf = (view) =>
  view.type === Path ? view.props.transform : transformOf(view.parent);
