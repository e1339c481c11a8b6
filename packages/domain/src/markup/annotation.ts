import type { Photo } from '../content/schema';

export type Annotation = Photo['annotations'][number];
export type AnnotationShape = Annotation['shape'];
export type LabelAnnotation = Extract<Annotation, { shape: 'label' }>;

export const MAX_ANNOTATION_COUNT = 20;
export const MAX_ANNOTATION_TEXT_LENGTH = 24;

export const ANNOTATION_SHAPE_LABELS: Record<AnnotationShape, string> = {
  arrow: 'Arrow',
  circle: 'Circle',
  box: 'Box',
  label: 'Label',
};

/** Returns text such as "Arrow" or "Label “OFF”". */
export function formatAnnotation(annotation: Annotation): string {
  const shapeLabel = ANNOTATION_SHAPE_LABELS[annotation.shape];
  return annotation.shape === 'label' ? `${shapeLabel} “${annotation.text}”` : shapeLabel;
}

/** Returns text such as "Arrow, Label “OFF”", or an empty string. */
export function formatAnnotations(annotations: Annotation[]): string {
  return annotations.map(formatAnnotation).join(', ');
}
