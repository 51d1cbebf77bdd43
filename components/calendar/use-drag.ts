import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { Gesture, PointerType, type PanGesture } from "react-native-gesture-handler";

import { gripAt, startDrag, type Board, type Grip, type Move } from "./drag";
import { takeOverPointer } from "./pointer";

const HOLD_MS = 300;

/**
 * The grid has one set of gestures, which find their block by position: a set for each block would cost
 * more than drawing it. They run on the JavaScript thread, where they can call `core/`.
 */
function createGestures(onMove: (move: Move | undefined) => void, onDrop: (move: Move) => void) {
  // One object, because the worklets plugin gives each gesture callback its own copy of every variable that it reads.
  const hand: { grip?: Grip; drag?: ReturnType<typeof startDrag> } = {};

  const pan = (board: Board) =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((pointer) => {
        hand.grip = gripAt(board, pointer);
      })
      .onStart((pointer) => {
        if (!hand.grip) return;
        takeOverPointer();
        hand.drag = startDrag(board, hand.grip, onMove);
        hand.drag.follow(pointer);
      })
      .onUpdate((pointer) => hand.drag?.follow(pointer))
      .onEnd((_, isComplete) => {
        const move = hand.drag?.stop();
        hand.drag = undefined;
        onMove(undefined);
        if (move && isComplete) onDrop(move);
      });

  function on(board: Board): PanGesture[] {
    const hold = pan(board).withTestId("hold").activateAfterLongPress(HOLD_MS);
    if (Platform.OS !== "web") return [hold];
    // A mouse scrolls with its wheel, so it need not wait.
    const pull = pan(board)
      .minDistance(5)
      .onTouchesDown(({ pointerType }, gesture) => {
        if (pointerType !== PointerType.MOUSE || !hand.grip) gesture.fail();
      });
    return [hold, pull];
  }

  return { on, abandon: () => void hand.drag?.stop() };
}

/** The gestures that drag a scheduled block, and the block that is in the air. `onDrop` must not change. */
export function useDrag(board: Board, onDrop: (move: Move) => void) {
  const [lifted, setLifted] = useState<Move>();
  const [gestures] = useState(() => createGestures(setLifted, onDrop));
  useEffect(() => gestures.abandon, [gestures]);
  return { lifted, drags: gestures.on(board) };
}
