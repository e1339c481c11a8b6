import {
  computeAnnotationBounds,
  fitInFrame,
  formatAnnotation,
  listResizeHandles,
  MARKUP_COLORS,
  replaceAnnotation,
  type Annotation,
  type Bounds,
  type Photo,
  type Size,
} from '@sop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MediaImage } from '../../ui/sop/photo';
import { createStyles } from '../../ui/theme';
import { useShapeDrag } from './use-shape-drag';

/** Keeps a handle at the photo's edge reachable, and away from the system's back gesture. */
const PHOTO_MARGIN = 20;
const HANDLE_SIZE = 22;
const LABEL_OUTLINE_GAP = 5;

interface MarkupCanvasProps {
  photo: Photo;
  selected: Annotation | null;
  onSelect(annotationId: string | null): void;
  onEdit(annotation: Annotation): void;
}

function createPositionStyle({ x, y, width, height }: Bounds, margin = 0): ViewStyle {
  return {
    position: 'absolute',
    left: x - margin,
    top: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

function Selection({ annotation, size }: { annotation: Annotation; size: Size }): ReactNode {
  const styles = useStyles();
  if (annotation.shape === 'label')
    return (
      <View
        style={[
          createPositionStyle(computeAnnotationBounds(annotation, size), LABEL_OUTLINE_GAP),
          styles.outline,
        ]}
      />
    );
  return listResizeHandles(annotation, size).map(({ position }, index) => (
    <View
      key={index}
      style={[createPositionStyle({ ...position, width: 0, height: 0 }, HANDLE_SIZE / 2), styles.handle]}
    />
  ));
}

/** Fills its parent with the photo, whose shapes are selected and dragged by touch. */
export function MarkupCanvas({ photo, selected, onSelect, onEdit }: MarkupCanvasProps): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const innerFrame = { width: frame.width - 2 * PHOTO_MARGIN, height: frame.height - 2 * PHOTO_MARGIN };
  const fitted = fitInFrame(photo, innerFrame, 'contain');
  const photoBounds = { ...fitted, x: fitted.x + PHOTO_MARGIN, y: fitted.y + PHOTO_MARGIN };
  const { draggedShape, responderProps } = useShapeDrag({
    annotations: photo.annotations,
    selected,
    photoBounds,
    onSelect,
    onEdit,
  });
  const annotations = draggedShape ? replaceAnnotation(photo.annotations, draggedShape) : photo.annotations;
  const activeShape = draggedShape ?? selected;

  return (
    <View
      testID="markup-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      {...responderProps}
    >
      {photoBounds.width > 0 && (
        <View style={[createPositionStyle(photoBounds), styles.photoArea]}>
          <MediaImage photo={{ ...photo, annotations }} fit="contain" style={styles.photo} />
          {/* A screen reader selects a shape through these. */}
          {photo.annotations.map((annotation) => (
            <View
              key={annotation.id}
              accessible
              role="button"
              aria-label={`Select: ${formatAnnotation(annotation)}`}
              accessibilityState={{ selected: annotation.id === selected?.id }}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => onSelect(annotation.id)}
              style={createPositionStyle(computeAnnotationBounds(annotation, photoBounds), HANDLE_SIZE / 2)}
            />
          ))}
          {activeShape && <Selection annotation={activeShape} size={photoBounds} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: { flex: 1, direction: 'ltr' },
  // The canvas must be the touch target, because a touch's location is relative to its target.
  photoArea: { pointerEvents: 'none' },
  photo: { ...StyleSheet.absoluteFill, borderRadius: 0 },
  handle: {
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 3,
    borderColor: MARKUP_COLORS.halo,
    backgroundColor: colors.primary,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.6)',
  },
  outline: { borderRadius: 10, borderWidth: 3, borderColor: colors.primary },
}));
