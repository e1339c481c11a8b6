import { PermissionStatus } from 'expo';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionMode } from '../../services/voice-services';
import { waitWithTimeout } from './deferred';

const DEFAULT_LANGUAGE = 'en-US';
const LOCALE_QUERY_TIMEOUT_MS = 3000;

/** The language tag for each mode and for the offline download, or null where that is unavailable. */
export type RecognitionLanguages = Record<RecognitionMode | 'download', string | null>;

const NO_LANGUAGES: RecognitionLanguages = { on_device: null, online: null, download: null };

/** Returns the device's language if it is English, without extensions such as "-u-fw-mon". */
function findDeviceEnglish(): string | null {
  const [{ languageTag }] = getLocales();
  return /^en-[A-Z]{2}\b/.exec(languageTag)?.[0] ?? null;
}

export function getEnglishLanguage(): string {
  return findDeviceEnglish() ?? DEFAULT_LANGUAGE;
}

function selectLanguage(languages: string[]): string | null {
  return [getEnglishLanguage(), DEFAULT_LANGUAGE].find((language) => languages.includes(language)) ?? null;
}

async function getIosLanguages(): Promise<RecognitionLanguages> {
  const permission = await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync();
  if (permission.status === PermissionStatus.DENIED) return NO_LANGUAGES;
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const language = selectLanguage(locales);
  // The library sends audio to Apple, despite requiresOnDeviceRecognition, if `lang` has no on-device model.
  // supportsOnDeviceRecognition() answers only for the device's language, so no other language is safe.
  const isOnDevice =
    language === findDeviceEnglish() && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
  return {
    on_device: isOnDevice ? language : null,
    online: permission.granted ? language : null,
    download: null,
  };
}

/** Some vendors' services fail or never answer. They count as having no on-device language. */
async function queryAndroidLocales(): Promise<{ locales: string[]; installedLocales: string[] } | null> {
  try {
    return await waitWithTimeout(
      ExpoSpeechRecognitionModule.getSupportedLocales({}),
      LOCALE_QUERY_TIMEOUT_MS,
    );
  } catch (error) {
    console.warn('getSupportedLocales failed', error);
    return null;
  }
}

async function getAndroidLanguages(): Promise<RecognitionLanguages> {
  // Before Android 13 the recognizer neither shares the microphone's audio nor reads a file.
  if (!ExpoSpeechRecognitionModule.supportsRecording()) return NO_LANGUAGES;
  const support = await queryAndroidLocales();
  const installedLanguage = selectLanguage(support?.installedLocales ?? []);
  const supportedLanguage = selectLanguage(support?.locales ?? []);
  return {
    on_device: installedLanguage,
    online: ExpoSpeechRecognitionModule.isRecognitionAvailable()
      ? (supportedLanguage ?? DEFAULT_LANGUAGE)
      : null,
    download: installedLanguage === null ? supportedLanguage : null,
  };
}

export function getRecognitionLanguages(): Promise<RecognitionLanguages> {
  return Platform.OS === 'ios' ? getIosLanguages() : getAndroidLanguages();
}

/** Every session starts from these options, so that "on_device" is checked before any audio is read. */
export async function createRecognitionOptions(
  mode: RecognitionMode,
  vocabulary: string[],
): Promise<ExpoSpeechRecognitionOptions> {
  const language = (await getRecognitionLanguages())[mode];
  if (language === null) throw new Error(`Recognition mode "${mode}" is unavailable`);
  return {
    lang: language,
    requiresOnDeviceRecognition: mode === 'on_device',
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    contextualStrings: vocabulary,
    iosTaskHint: 'dictation',
    // The filter also masks the names of fittings.
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
  };
}
