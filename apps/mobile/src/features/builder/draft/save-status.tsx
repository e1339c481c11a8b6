import type { DraftEditorState } from '@sop/client';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Loader from 'lucide-react-native/icons/loader';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatError, UserFacingError } from '../../../data/format-error';
import { Banner } from '../../../ui/banner';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN, type ColorName } from '../../../ui/theme';
import { useDraftSession, useEditorState, type DraftSession } from './draft-session';

/** On a narrower screen the label would cut off the header's title. */
const MIN_LABELLED_WIDTH = 360;

function describeSaveState(state: DraftEditorState): { label: string; icon: LucideIcon; color: ColorName } {
  if (state.saveStatus === 'failed') return { label: 'Not saved', icon: CircleAlert, color: 'danger' };
  if (state.codeConflict) return { label: 'Code taken', icon: CircleAlert, color: 'danger' };
  return state.saveStatus === 'saved'
    ? { label: 'Saved', icon: Check, color: 'textMuted' }
    : { label: 'Saving', icon: Loader, color: 'textMuted' };
}

export function SaveStatus(): ReactNode {
  const { label, icon, color } = useEditorState(describeSaveState);
  const { width, fontScale } = useWindowDimensions();
  return (
    <View accessible role="img" aria-label={label} style={styles.status}>
      <Icon icon={icon} size={15} color={color} />
      {width / Math.min(fontScale, 1.3) >= MIN_LABELLED_WIDTH && (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** Saves now, and throws when that fails. It precedes anything that reads the stored draft. */
export async function requireSaved({ editor }: Pick<DraftSession, 'editor'>): Promise<void> {
  if (await editor.flush()) return;
  throw new UserFacingError(`Your changes are not saved. ${formatError(editor.store.getState().saveError)}`);
}

export function SaveFailureBanner(): ReactNode {
  const session = useDraftSession();
  const [hasFailed, saveError] = useEditorState((state) => [state.saveStatus === 'failed', state.saveError]);
  if (!hasFailed) return null;
  return (
    <View style={styles.banner}>
      <Banner
        maxFontScale={1.3}
        tone="danger"
        icon={CircleAlert}
        title="Not saved. Keep the app open."
        message={formatError(saveError)}
        action={{ label: 'Retry', onPress: () => session.runAction(() => requireSaved(session)) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
