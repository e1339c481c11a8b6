import { readFileSync } from 'node:fs';

import { createFakeSessionDependencies } from '@sop/fakes';
import type {
  CameraViewProps,
  ExportedFile,
  PermissionStatus,
  PickedFile,
  QrScannerProps,
  Services,
} from '@sop/mobile/services';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createFakeVoice } from './fake-voice';

/** A valid 3 by 2 JPEG. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAACAAMDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCYAUgv/9k=',
    'base64',
  ),
);

export function buildPickedFile(fileName: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    fileName,
    sizeBytes: bytes.byteLength,
    readAll: async () => bytes,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

function FakeCameraView({ ref, style, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///cache/camera.jpg' }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A real camera reports this once.
  useEffect(() => onReady(), []);
  return <View testID="camera-view" style={style} />;
}

function readFont(path: string) {
  return new Uint8Array(readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)));
}

/** Services on real SQLite. `state` holds what a test sets, and what the app has handed to the system. */
export function createFakeServices() {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const dependencies = createFakeSessionDependencies((url, request) => state.fetch(url, request));
  const { files, getUri } = dependencies.fileStore;
  const { services: voiceServices, voice } = createFakeVoice(
    (uri) => [...files].find(([path]) => getUri(path) === uri)?.[1],
  );
  let isDeviceOnline = true;
  const state = {
    voice,
    cameraPermission: 'granted' as PermissionStatus,
    /** What the user answers to the system's prompt. */
    requestedCameraPermission: 'granted' as PermissionStatus,
    galleryUris: ['file:///cache/gallery.jpg'],
    /** What the user picks in the document picker. An empty list is a cancellation. */
    pickedFiles: [] as PickedFile[],
    clipboardText: '',
    sharedFiles: [] as ExportedFile[],
    sharedZips: [] as PickedFile[],
    printedFiles: [] as ExportedFile[],
    isScreenKeptAwake: false,
    sharedTexts: [] as string[],
    /** The text of the QR code in front of the camera. */
    qrCodeText: null as string | null,
    fetch: (() => Promise.reject(new TypeError('Network request failed'))) as Services['fetch'],
    setOnline(isOnline: boolean) {
      isDeviceOnline = isOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
  };

  const services = {
    ...dependencies,
    ...voiceServices,
    defaultServerUrl: '',
    isHttpsRequired: true,
    camera: {
      View: FakeCameraView,
      QrScanner: function FakeQrScanner({ style, onScan }: QrScannerProps) {
        useEffect(() => void (state.qrCodeText !== null && onScan(state.qrCodeText)), [onScan]);
        return <View testID="qr-scanner" style={style} />;
      },
      getPermission: async () => state.cameraPermission,
      requestPermission: async () => (state.cameraPermission = state.requestedCameraPermission),
    },
    gallery: { pickImages: async (maxCount: number) => state.galleryUris.slice(0, maxCount) },
    documentPicker: { pickFiles: jest.fn(async () => state.pickedFiles) },
    clipboard: {
      readText: jest.fn(async () => state.clipboardText),
      writeText: async (text: string) => void (state.clipboardText = text),
    },
    imageEncoder: { encodeJpeg: jest.fn(async () => ({ bytes: JPEG_BYTES, width: 3, height: 2 })) },
    printer: {
      renderPdf: async (): Promise<Uint8Array> => {
        throw new Error('this test must set printer.renderPdf');
      },
      printPdf: async (file: ExportedFile) => void state.printedFiles.push(file),
      loadFonts: async () => ({
        regular: readFont('ibm-plex-sans/400Regular/IBMPlexSans_400Regular'),
        bold: readFont('ibm-plex-sans/700Bold/IBMPlexSans_700Bold'),
        mono: readFont('ibm-plex-mono/400Regular/IBMPlexMono_400Regular'),
      }),
      getDefaultPaperSize: () => 'letter' as const,
    },
    sharing: {
      shareFile: async (file: ExportedFile) => void state.sharedFiles.push(file),
      async shareZip(fileName, writeContent) {
        const chunks: Uint8Array[] = [];
        await writeContent({ write: async (bytes) => void chunks.push(bytes.slice()) });
        state.sharedZips.push(buildPickedFile(fileName, new Uint8Array(Buffer.concat(chunks))));
      },
      shareText: async (text: string) => void state.sharedTexts.push(text),
    },
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        networkListeners.add(listener);
        listener(isDeviceOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    device: {
      playHaptic: jest.fn(),
      keepScreenAwake() {
        state.isScreenKeptAwake = true;
        return () => void (state.isScreenKeptAwake = false);
      },
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      hideSplashScreen: jest.fn(),
      appVersion: '1.0.0',
    },
  } satisfies Services;

  return { services, state };
}
