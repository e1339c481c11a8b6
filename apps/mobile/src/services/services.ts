import type { ChunkWriter, SessionDependencies } from '@sop/client';
import type { ExportFonts, PageLayout } from '@sop/documents/export';
import type { PaperSize } from '@sop/domain';
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { VoiceServices } from './voice-services';

/** "blocked" means that the system no longer shows its prompt, so only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraHandle {
  /** Returns the URI of a temporary, unprocessed image. */
  takePicture(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  /** `takePicture` may be called only after this. */
  onReady(): void;
  onError(error: Error): void;
}

export interface QrScannerProps {
  style: StyleProp<ViewStyle>;
  /** Called with a QR code's text, repeatedly while the code is in view. */
  onScan(text: string): void;
  onError(error: Error): void;
}

export interface Camera {
  View: ComponentType<CameraViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Gallery {
  /** Opens the system picker, which needs no permission. Returns temporary URIs, or none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
}

export interface PickedFile {
  /** The file's name with its extension. Another app chose it, so it is never used as a path. */
  fileName: string;
  sizeBytes: number;
  /** Loads the whole file into memory, so check `sizeBytes` first. */
  readAll(): Promise<Uint8Array>;
  /** Returns `byteCount` bytes from `offset`, or fewer where the file ends. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface DocumentPickerOptions {
  /** Without it, files of every type can be picked. */
  mimeTypes?: string[];
  isMultiple: boolean;
}

export interface DocumentPicker {
  /** Opens the system picker, which needs no permission. Returns no files when the user cancels. */
  pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]>;
}

export interface Clipboard {
  /**
   * Returns an empty string when the clipboard has no text or the user refuses. Call it only on a tap,
   * since iOS asks the user and Android shows a notice.
   */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface JpegImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * Encodes the image at `uri` as an upright JPEG without metadata, scaled down so that its long edge
   * is at most `maxEdgePx`. `uri` comes from the camera, the gallery or `FileStore.getUri`.
   */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<JpegImage>;
}

export interface ExportedFile {
  /** A base name with its extension, and no directory. */
  fileName: string;
  format: 'pdf' | 'docx' | 'csv';
  bytes: Uint8Array;
}

export interface Printer {
  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array>;
  /** Opens the system print dialog. Resolves when the user cancels, too. */
  printPdf(file: ExportedFile): Promise<void>;
  loadFonts(): Promise<ExportFonts>;
  /** Returns the paper size that is usual in the device's region. */
  getDefaultPaperSize(): PaperSize;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves when the user cancels, too. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Shares a zip that may be larger than memory, once `writeContent` has written it. If that rejects, no file remains. */
  shareZip(fileName: string, writeContent: (writer: ChunkWriter) => Promise<void>): Promise<void>;
  /** Opens the system share sheet with `text`, such as a link. Resolves when the user cancels, too. */
  shareText(text: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state soon after the call, then at each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Device {
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
  appVersion: string;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `registerApp`. */
export interface Services extends SessionDependencies, VoiceServices {
  camera: Camera;
  gallery: Gallery;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  imageEncoder: ImageEncoder;
  printer: Printer;
  sharing: Sharing;
  network: Network;
  device: Device;
  /** The server address that the sign-in form starts with, or an empty string. */
  defaultServerUrl: string;
  /** True when `fetch` refuses plain HTTP, as it does in a release build. */
  isHttpsRequired: boolean;
}
