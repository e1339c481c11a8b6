import { addPpeItem } from '@sop/domain';
import type { WritingHint } from '@sop/drafting';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { Text } from '../../../ui/text';
import { useBuilderViewStore } from '../builder-view';
import { BadgeButton } from '../draft/badge-button';
import { useDraftSession } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';
import { getHintKey, getHintTexts } from './hint-texts';

function HintBadge({ hint }: { hint: WritingHint }): ReactNode {
  const { editor, runAction } = useDraftSession();
  const { generateId } = useServices();
  const dialogs = useDialogs();
  const { title, advice } = getHintTexts(hint);

  async function showAdvice(): Promise<void> {
    const shouldAddPpe = await dialogs.showSheet<boolean>({ title, message: advice }, (close) => (
      <>
        <Text variant="caption" color="textMuted">
          This is only a hint. It does not stop you from submitting.
        </Text>
        {hint.kind === 'ppe_unlisted' && <Button label="Add to the PPE list" onPress={() => close(true)} />}
        <Button variant="secondary" label="Close" onPress={() => close()} />
      </>
    ));
    if (!shouldAddPpe) return;
    editWithUndoToast(editor, `${hint.subject} added to the PPE list`, (content) =>
      addPpeItem(content, { id: generateId(), name: hint.subject }),
    );
  }

  return (
    <BadgeButton
      tone="attention"
      icon={Lightbulb}
      label={title}
      accessibilityLabel={`Hint: ${title}`}
      onPress={() => runAction(showAdvice)}
    />
  );
}

interface HintBadgesProps {
  isShown(hint: WritingHint): boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders again only when the hints that pass `isShown` change. */
export function HintBadges({ isShown, style }: HintBadgesProps): ReactNode {
  const hints = useStore(
    useBuilderViewStore(),
    useShallow((view) => view.hints.filter(isShown)),
  );
  if (hints.length === 0) return null;
  return (
    <View style={[styles.badges, style]}>
      {hints.map((hint) => (
        <HintBadge key={getHintKey(hint)} hint={hint} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
