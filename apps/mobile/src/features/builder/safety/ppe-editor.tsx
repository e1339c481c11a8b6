import type { ContentUpdate } from '@sop/client';
import {
  addPpeItem,
  hasPpeItem,
  MAX_NAME_LENGTH,
  normalizeName,
  removePpeItem,
  setPpeNotRequired,
  STANDARD_PPE_NAMES,
} from '@sop/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { Chip, ChipGroup } from '../../../ui/chip';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { Icon } from '../../../ui/icon';
import { PpePictogram } from '../../../ui/sop/ppe';
import { formatCount } from '../../../ui/text';
import { createStyles, RADII } from '../../../ui/theme';
import { useDraftContent, useDraftSession } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';

const COMMON_PPE_COUNT = 6;
const NORMALIZED_STANDARD_NAMES = STANDARD_PPE_NAMES.map(normalizeName);

/** The tick overlaps the pictogram, so that choosing an item moves no chip. */
function PpeChoiceIcon({ name, isSelected }: { name: string; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <PpePictogram name={name} size={28} />
      {isSelected && (
        <View style={styles.tick}>
          <Icon icon={Check} size={12} />
        </View>
      )}
    </View>
  );
}

export function PpeEditor(): ReactNode {
  const { editor, runAction } = useDraftSession();
  const { generateId, device } = useServices();
  const dialogs = useDialogs();
  const ppeItems = useDraftContent((content) => content.ppeItems);
  const isPpeNotRequired = useDraftContent((content) => content.isPpeNotRequired);
  const [isExpanded, setIsExpanded] = useState(false);
  const offeredNames = isExpanded ? STANDARD_PPE_NAMES : STANDARD_PPE_NAMES.slice(0, COMMON_PPE_COUNT);
  const standardNames = STANDARD_PPE_NAMES.filter(
    (name) => offeredNames.includes(name) || hasPpeItem(ppeItems, name),
  );
  const customNames = ppeItems
    .map((item) => item.name)
    .filter((name) => !NORMALIZED_STANDARD_NAMES.includes(normalizeName(name)));

  function addItem(name: string): void {
    editor.edit((content) => addPpeItem(content, { id: generateId(), name }));
  }

  function toggleItem(name: string): void {
    device.playHaptic('selection');
    if (!hasPpeItem(ppeItems, name)) return addItem(name);
    const update: ContentUpdate = (content) => removePpeItem(content, name);
    // Only an offered item keeps its chip, which adds it again.
    if (offeredNames.includes(name)) editor.edit(update);
    else editWithUndoToast(editor, `${name} removed`, update);
  }

  function toggleNotRequired(): void {
    device.playHaptic('selection');
    if (ppeItems.length === 0) return editor.edit((content) => setPpeNotRequired(content, !isPpeNotRequired));
    editWithUndoToast(editor, `${formatCount(ppeItems.length, 'PPE item')} removed`, (content) =>
      setPpeNotRequired(content, true),
    );
  }

  function promptForItem(): Promise<boolean> {
    return dialogs.promptText({
      title: 'Other PPE',
      label: 'PPE item',
      submitLabel: 'Add',
      requiredMessage: 'Name the item.',
      inputProps: { maxLength: MAX_NAME_LENGTH, placeholder: 'Cut-resistant sleeves' },
      onSubmit: addItem,
    });
  }

  return (
    <ChipGroup>
      {[...standardNames, ...customNames].map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          leading={<PpeChoiceIcon name={name} isSelected={hasPpeItem(ppeItems, name)} />}
          isSelected={hasPpeItem(ppeItems, name)}
          onPress={() => toggleItem(name)}
        />
      ))}
      {!isExpanded && (
        <Chip
          label="More"
          accessibilityLabel="Show more PPE"
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip
        icon={Plus}
        label="Other"
        accessibilityLabel="Add other PPE"
        onPress={() => runAction(promptForItem)}
      />
      <Chip
        role="checkbox"
        label="No PPE required"
        icon={isPpeNotRequired ? Check : undefined}
        isSelected={isPpeNotRequired}
        onPress={toggleNotRequired}
      />
    </ChipGroup>
  );
}

const useStyles = createStyles((colors) => ({
  tick: {
    position: 'absolute',
    right: -6,
    bottom: -3,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
