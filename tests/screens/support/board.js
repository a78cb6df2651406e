import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";

import { transformOf } from "./drawing.js";

const BOARD_SIZE = { width: 374, height: 480 };

// The numbers that Gesture Handler's native half gives its touch events.
const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };

/** Nothing lays views out under Jest, and the board draws nothing until it has a size. */
export async function layOutBoard() {
  const board = await screen.findByTestId("board");
  fireEvent(board, "layout", { nativeEvent: { layout: { x: 0, y: 0, ...BOARD_SIZE } } });
}

/** A world point as [x, y] on the board, by the matrix of the cross at the origin. */
export function boardPoint([x, y]) {
  const [scaleX, , , scaleY, originX, originY] = transformOf(screen.getByTestId("board-origin"));
  return [originX + x * scaleX, originY + y * scaleY];
}

/** `type` is "down", "move", "up" or "cancel"; `fingers` maps each finger's id to its [x, y]. */
export function touch(type, fingers) {
  const changedTouches = Object.entries(fingers).map(([id, [x, y]]) => ({ id: Number(id), x, y }));
  const { handlerTag } = getByGestureTestId("board-touches");
  const event = { handlerTag, eventType: TOUCH_EVENTS[type], changedTouches };
  return act(async () => void DeviceEventEmitter.emit("onGestureHandlerEvent", event));
}

export async function tapBoard(point) {
  const at = boardPoint(point);
  await touch("down", [at]);
  await touch("up", [at]);
}

/** One finger through world points. `during` runs before it lifts. */
export async function dragOnBoard(points, { during } = {}) {
  const [first, ...rest] = points.map(boardPoint);
  await touch("down", [first]);
  for (const point of rest) await touch("move", [point]);
  await during?.();
  await touch("up", [rest.at(-1)]);
}

/** The centre of a handle, by the matrix of its disc. */
export const handlePoint = (id) =>
  screen.getByTestId(`handle-${id}`).findAllByType(Path)[0].props.transform.slice(4);
