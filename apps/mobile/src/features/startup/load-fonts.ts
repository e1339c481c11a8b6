import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { loadAsync } from 'expo-font';

import { FONTS } from '../../ui/theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.medium]: IBMPlexSans_500Medium,
    [FONTS.semibold]: IBMPlexSans_600SemiBold,
    [FONTS.bold]: IBMPlexSans_700Bold,
    [FONTS.mono]: IBMPlexMono_400Regular,
  });
}
