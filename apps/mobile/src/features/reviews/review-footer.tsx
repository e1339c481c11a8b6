import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { routes } from '../navigation/routes';
import {
  confirmApproval,
  leaveToProcedure,
  promptForReturn,
  type ReviewActionContext,
} from './review-actions';

interface ReviewFooterProps {
  context: ReviewActionContext;
  canDecide: boolean;
  canEdit: boolean;
}

function DecisionButtons({ context }: { context: ReviewActionContext }): ReactNode {
  const { runAction } = useAction();
  const isPhotoMissing = context.view.missingPhotoCount > 0;
  // Beside an icon, a large "Approve" would break within the word on a narrow phone.
  const hasIcons = !useIsLargeText();
  return (
    <>
      <Button
        variant="secondary"
        label="Return"
        icon={hasIcons ? Undo2 : undefined}
        onPress={() => runAction(() => promptForReturn(context))}
        style={styles.button}
      />
      <Button
        label={isPhotoMissing ? 'Photos missing' : 'Approve'}
        icon={hasIcons && !isPhotoMissing ? Check : undefined}
        isDisabled={isPhotoMissing}
        onPress={() => runAction(() => confirmApproval(context))}
        style={styles.button}
      />
    </>
  );
}

export function ReviewFooter({ context, canDecide, canEdit }: ReviewFooterProps): ReactNode {
  const { view } = context;
  if (canDecide) return <DecisionButtons context={context} />;
  if (canEdit)
    return (
      <Button
        label="Correct the draft"
        icon={PencilLine}
        onPress={() => router.replace(routes.builder(view.sopId))}
        style={styles.button}
      />
    );
  return (
    <Button
      variant="secondary"
      label="Open procedure"
      onPress={() => leaveToProcedure(view)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
