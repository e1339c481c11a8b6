import { ANNOTATION_SHAPE_LABELS, type Annotation, type AnnotationShape, type Point } from '@sop/domain';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TOOLS: { shape: AnnotationShape; icon: LucideIcon }[] = [
  { shape: 'arrow', icon: MoveUpRight },
  { shape: 'circle', icon: Circle },
  { shape: 'box', icon: Square },
  { shape: 'label', icon: Type },
];

const NUDGES = [
  { label: 'Move left', icon: ChevronLeft, direction: { x: -1, y: 0 } },
  { label: 'Move up', icon: ChevronUp, direction: { x: 0, y: -1 } },
  { label: 'Move down', icon: ChevronDown, direction: { x: 0, y: 1 } },
  { label: 'Move right', icon: ChevronRight, direction: { x: 1, y: 0 } },
];

export function ShapeToolbar({ onAdd }: { onAdd(shape: AnnotationShape): void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tools}>
      {TOOLS.map(({ shape, icon }) => (
        <Touchable key={shape} aria-label={`Add ${shape}`} onPress={() => onAdd(shape)} style={styles.tool}>
          <Icon icon={icon} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
            {ANNOTATION_SHAPE_LABELS[shape]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface SelectionToolbarProps {
  annotation: Annotation;
  onNudge(direction: Point): void;
  onEditText(): void;
  onDelete(): void;
}

export function SelectionToolbar({
  annotation,
  onNudge,
  onEditText,
  onDelete,
}: SelectionToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.selection}>
      {NUDGES.map(({ label, icon, direction }) => (
        <IconButton key={label} icon={icon} label={label} onPress={() => onNudge(direction)} />
      ))}
      <View style={styles.spacer} />
      {annotation.shape === 'label' && (
        <IconButton icon={PencilLine} label="Edit label" onPress={onEditText} />
      )}
      <IconButton icon={Trash2} color="danger" label={`Delete ${annotation.shape}`} onPress={onDelete} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tools: { flexDirection: 'row', gap: 8 },
  tool: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  selection: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.surface },
  spacer: { flex: 1 },
}));
