import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuardedHeader } from '../../ui/guarded-header';
import { IconTile } from '../../ui/icon';
import { Screen, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useRootNavigation } from '../navigation/use-root-navigation';

/** Keeps the hint and the button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export interface FormHeading {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
}

interface FormScreenProps extends FormHeading {
  /** When true, going back asks first. */
  hasChanges?: boolean;
  onBack?(): void;
  /** The fields, then the buttons. A bottom bar would be under the keyboard. */
  children: ReactNode;
}

/** One step of signing in, or of joining or creating a team. */
export function FormScreen({
  icon,
  title,
  message,
  hasChanges = false,
  onBack,
  children,
}: FormScreenProps): ReactNode {
  const { leaveScreen } = useRootNavigation();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      <GuardedHeader hasChanges={hasChanges} onBack={onBack ?? leaveScreen} />
      <ScreenScroll bottomOffset={KEYBOARD_CLEARANCE} contentContainerStyle={styles.content}>
        {!isShortScreen && !isLargeText && <IconTile icon={icon} size={56} />}
        <View style={styles.texts}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  texts: { gap: 6, marginBottom: 4 },
});
