import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface CameraNoticeProps {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Replaces the viewfinder when the camera cannot be used. */
export function CameraNotice({ title, message, children }: CameraNoticeProps): ReactNode {
  // In large text the message would push the buttons out of view.
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      {!isLargeText && <IconTile icon={CameraOff} tone="neutral" size={56} />}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {isLargeText && children}
      <Text color="textMuted" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {!isLargeText && children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
  text: { textAlign: 'center', maxWidth: 320 },
  message: { marginBottom: 8 },
});
