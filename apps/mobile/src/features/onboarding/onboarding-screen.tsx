import { startSoloWorkspace } from '@sop/client';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession, useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Screen, ScreenScroll } from '../../ui/screen';
import { StatusBadge } from '../../ui/sop/badges';
import { StepNumber } from '../../ui/sop/step-number';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { Waveform } from '../voice/waveform';
import { DisconnectDrawing } from './disconnect-drawing';

const EXAMPLE_LEVELS = [0.3, 0.5, 0.4, 0.8, 0.5, 1, 0.9, 0.7, 1, 0.5, 0.9, 0.3, 0.9, 0.3];
const SOFT_SHADOW = '0 12px 32px rgba(10, 92, 102, 0.16)';

function ExampleStep(): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-hidden style={[styles.example, isShortScreen && styles.smallExample]}>
      <Card style={styles.card}>
        <View style={styles.drawing}>
          <DisconnectDrawing />
        </View>
        {!isShortScreen && (
          <View style={styles.stepRow}>
            <StepNumber value={2} />
            <Text maxFontSizeMultiplier={1} style={styles.stepText}>
              Open disconnect DS-12 and apply your lock.
            </Text>
          </View>
        )}
      </Card>
      <View style={styles.stamp}>
        <StatusBadge status="approved" />
      </View>
      <View style={styles.voicePill}>
        <Icon icon={Mic} color="primary" />
        <Waveform levels={EXAMPLE_LEVELS} height={38} />
      </View>
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const session = useSession();
  const { account } = useSessionState();
  const { runAction, isBusy } = useAction();
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={[styles.introduction, isShortScreen && styles.shortIntroduction]}>
          {!isLargeText && <ExampleStep />}
          <Text role="heading" variant="display">
            Write the procedure where the work is.
          </Text>
          <Text color="textMuted" style={styles.subtitle}>
            Talk it through, take photos and get it approved. It works without a signal.
          </Text>
        </View>
        <Button
          label="Use on this device only"
          isBusy={isBusy}
          onPress={() => runAction(() => startSoloWorkspace(session))}
        />
        <Button
          variant="secondary"
          label={account ? 'Join or create a team' : 'Sign in for team review'}
          onPress={() => router.navigate(account ? '/teams' : '/sign-in')}
        />
        <Button variant="text" label="Restore a backup" onPress={() => router.navigate('/restore')} />
        {account && (
          <Text variant="caption" color="textMuted" style={styles.footnote}>
            Signed in as {account.user.email}
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: 12 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 16 },
  shortIntroduction: { gap: 8, paddingBottom: 0 },
  example: { width: '84%', alignSelf: 'center', marginTop: 24, marginBottom: 60 },
  smallExample: { width: '64%', marginTop: 20, marginBottom: 42 },
  card: { padding: 12, paddingBottom: 26, transform: [{ rotate: '-3deg' }], boxShadow: SOFT_SHADOW },
  drawing: { aspectRatio: 3 / 2, borderRadius: RADII.photo, overflow: 'hidden' },
  stepRow: { flexDirection: 'row', gap: 10 },
  stepText: { flex: 1 },
  stamp: { position: 'absolute', top: -10, right: -10, transform: [{ rotate: '5deg' }, { scale: 1.25 }] },
  voicePill: {
    position: 'absolute',
    bottom: -44,
    left: -18,
    flexDirection: 'row',
    alignItems: 'center',
    width: 170,
    gap: 8,
    paddingVertical: 7,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SOFT_SHADOW,
  },
  subtitle: { fontSize: 17, lineHeight: 24 },
  footnote: { textAlign: 'center' },
}));
