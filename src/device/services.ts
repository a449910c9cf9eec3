/** The app's private directory. Every method rejects when the file system fails. */
export type FileStore = {
  listNames(): Promise<string[]>;
  /** Resolves to null if `name` does not exist. */
  readText(name: string): Promise<string | null>;
  /** Not atomic: an interrupted call leaves a truncated file. */
  writeText(name: string, text: string): Promise<void>;
  /** Not atomic: deletes `targetName`, then renames `sourceName`. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
};

export type ExportFile = {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
};

/** The system share sheet. A call also resolves when the user cancels. */
export type ShareSheet = {
  shareFile(file: ExportFile): Promise<void>;
  sharePdf(fileName: string, html: string, paper: Paper): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the exported files written before `epochMs`. */
  deleteExportsBefore(epochMs: number): Promise<void>;
};

/** Dimensions in points. */
export type Paper = { width: number; height: number; margin: number };

export type PickedFile = { byteCount: number; readBytes(): Promise<Uint8Array> };

export type DeviceLocale = {
  /** In the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  decimalMark: string;
};

export type ObservedWind = { speedKn: number; fromDeg: number };

export interface ObservedWindSource {
  getWind(lat: number, lon: number): Promise<ObservedWind | 'unavailable'>;
}

/** Everything that the app needs from a device. The entry point supplies it. */
export type Services = {
  files: FileStore;
  shareSheet: ShareSheet;
  wind: ObservedWindSource;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  isOnline(): Promise<boolean>;
  getLocale(): DeviceLocale;
  /** Styles what the system draws, such as the keyboard. A null `scheme` follows the device. */
  applyAppearance(scheme: 'light' | 'dark' | null, backgroundColor: string): void;
};
