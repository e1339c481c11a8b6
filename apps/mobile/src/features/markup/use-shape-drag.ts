import {
  findAnnotationAt,
  findHandleAt,
  listResizeHandles,
  moveAnnotation,
  type Annotation,
  type Bounds,
  type Point,
} from '@sop/domain';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const HANDLE_REACH = 28;
const SHAPE_REACH = 16;
/** A gloved tap moves a little. */
const MIN_DRAG_DISTANCE = 6;

interface ShapeDragOptions {
  annotations: Annotation[];
  selected: Annotation | null;
  /** Where the photo is within the view that takes the touches. */
  photoBounds: Bounds;
  onSelect(annotationId: string | null): void;
  onEdit(annotation: Annotation): void;
}

interface Drag {
  start: Point;
  /** Null when there is nothing to drag. */
  applyOffset: ((offset: Point) => Annotation) | null;
  /** What a tap here selects. */
  tappedId: string | null;
  result: Annotation | null;
}

/**
 * A drag from a handle resizes, and one from a shape moves it. A drag from anywhere else moves the selected
 * shape, so that the thumb need not cover it. `draggedShape` is the shape as it is during a drag.
 */
export function useShapeDrag({ annotations, selected, photoBounds, onSelect, onEdit }: ShapeDragOptions): {
  draggedShape: Annotation | null;
  responderProps: ViewProps;
} {
  const dragRef = useRef<Drag | null>(null);
  const [draggedShape, setDraggedShape] = useState<Annotation | null>(null);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    const start = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    const point = { x: nativeEvent.locationX - photoBounds.x, y: nativeEvent.locationY - photoBounds.y };
    const handle = selected && findHandleAt(listResizeHandles(selected, photoBounds), point, HANDLE_REACH);
    const touched = findAnnotationAt(annotations, point, photoBounds, SHAPE_REACH);
    const isOnSelected =
      selected !== null && findAnnotationAt([selected], point, photoBounds, SHAPE_REACH) !== null;
    const target = isOnSelected ? selected : (touched ?? selected);
    const move = target && ((offset: Point) => moveAnnotation(target, offset, photoBounds));
    const tappedId = (touched ?? (handle && selected))?.id ?? null;
    dragRef.current = { start, applyOffset: handle?.resize ?? move, tappedId, result: null };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    if (!drag?.applyOffset) return;
    const offset = { x: nativeEvent.pageX - drag.start.x, y: nativeEvent.pageY - drag.start.y };
    if (!drag.result && Math.hypot(offset.x, offset.y) < MIN_DRAG_DISTANCE) return;
    drag.result = drag.applyOffset(offset);
    setDraggedShape(drag.result);
  }

  function endDrag(): void {
    const drag = dragRef.current;
    dragRef.current = null;
    setDraggedShape(null);
    if (drag?.result) onEdit(drag.result);
    if (drag) onSelect(drag.result?.id ?? drag.tappedId);
  }

  return {
    draggedShape,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startDrag,
      onResponderMove: continueDrag,
      onResponderRelease: endDrag,
      onResponderTerminate: endDrag,
    },
  };
}
