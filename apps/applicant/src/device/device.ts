import type { HttpResponse, Result } from '@voter/client';
import type { FileFormat } from '@voter/rules';

export type Bytes = Uint8Array<ArrayBuffer>;
export type Subscribe<Event = void> = (listener: (event: Event) => void) => () => void;

/** Private, encrypted storage. A key is a relative name of letters, digits, `.`, `_` and `-`. */
export interface SealedStorage {
  /** Null when the key is absent, or its value was sealed with a key that no longer exists. */
  read: (key: string) => Promise<Bytes | null>;
  /** Atomic. Rejects when the storage is full, and keeps the previous value. */
  write: (key: string, bytes: Bytes) => Promise<void>;
  remove: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  /** Reports each key that another browser tab wrote or removed. */
  onExternalChange: Subscribe<string>;
}

/** Runs `task` while no other task, in any browser tab, holds the lock `name`. */
export type RunExclusive = <Value>(name: string, task: () => Promise<Value>) => Promise<Value>;

export type FileSource = 'camera' | 'library' | 'files';
export type PickFailureCode =
  | 'cancelled'
  | 'camera_denied'
  | 'camera_unavailable'
  | 'file_too_large'
  | 'storage_full'
  | 'unreadable_file';

export interface FilePicker {
  pickFile: (source: FileSource) => Promise<Result<Bytes, PickFailureCode>>;
  /** Gives the photo that was taken while Android had killed the app. Null in a browser. */
  recoverPhoto: (() => Promise<Result<Bytes, PickFailureCode>>) | null;
}

export interface DocumentFile {
  bytes: Bytes;
  format: FileFormat;
}

/** Gives an upright JPEG or PNG of at most 2,000 px, or null if the device cannot decode `bytes`. */
export type ConvertImage = (bytes: Bytes) => Promise<DocumentFile | null>;

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  file: DocumentFile;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Posts a multipart form. Rejects when no response arrives. */
export type UploadFile = (request: UploadRequest) => Promise<HttpResponse>;

export interface FileSharing {
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: { name: string; mimeType: string; bytes: Bytes }) => Promise<void>;
  removeTemporaryFiles: () => void;
}

export interface AuthorizationRequest {
  url: string;
  state: string;
  codeVerifier: string;
}

export interface SignInBrowser {
  clientId: string;
  redirectUri: string;
  createRequest: (authorizationEndpoint: string, locale: string) => Promise<AuthorizationRequest>;
  /** Gives the redirect URL, or null. After null, the redirect may still arrive as a link. */
  openPage: (url: string) => Promise<string | null>;
}

export interface Links {
  /** True in a browser, where the navigator opens the page's URL by itself. */
  hasAddressBar: boolean;
  /** The URL that started the app. */
  getInitialUrl: () => Promise<string | null>;
  onUrl: Subscribe<string>;
  /** Opens an `https:` or `tel:` URL outside the app. */
  openUrl: (url: string) => void;
  /** Opens the app's page in the system settings. Null in a browser, which has no such link. */
  openSettings: (() => void) | null;
}

export interface Coordinates {
  lat: number;
  lng: number;
}
export type LocationFailureCode = 'location_denied' | 'location_unavailable';
export type GetCoordinates = () => Promise<Result<Coordinates, LocationFailureCode>>;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Null when the push service cannot be reached. */
  getToken: () => Promise<string | null>;
  /** Invalidates this device's token, and clears its delivered notifications. */
  unregister: () => Promise<void>;
  onReceive: Subscribe;
  /** Reports the `data` of each tapped notification once, including one that started the app. */
  onTap: Subscribe<unknown>;
}

/** A boolean that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface ObservableFlag {
  get: () => boolean;
  subscribe: Subscribe;
}

export interface Startup {
  loadHeadingFont: () => Promise<void>;
  hideSplash: () => void;
  /** Stores the web app for use without a connection. */
  enableOfflineUse: () => void;
}

/** Every capability that the app takes from its platform. */
export interface Device {
  serviceUrl: string;
  /** Language codes in the person's order of preference. */
  languages: string[];
  createId: () => string;
  storage: SealedStorage;
  runExclusive: RunExclusive;
  picker: FilePicker;
  convertImage: ConvertImage;
  uploadFile: UploadFile;
  sharing: FileSharing;
  signInBrowser: SignInBrowser;
  links: Links;
  getCoordinates: GetCoordinates;
  /** Null where remote push does not exist: in browsers, and in Expo Go. */
  push: Push | null;
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  /** Resolves to whether the text was copied. */
  copyText: (text: string) => Promise<boolean>;
  startup: Startup;
}
