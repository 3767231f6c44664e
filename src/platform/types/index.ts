import type { Billing } from './billing';
import type { Camera, MotionSensor } from './camera';
import type {
  ImageProcessor,
  MediaPicker,
  Printer,
  Sharing,
  VideoPlayerComponent,
  VideoProcessor,
  ViewCapturer,
} from './media';
import type { Cryptography, DeviceAuthentication, OpenIdClient, ScreenPrivacy } from './security';
import type { DocumentPicker, FileStore, SecureStore, SqliteDriver } from './storage';
import type {
  Clock,
  DatePickerComponent,
  Lifecycle,
  Network,
  ServerConfiguration,
  SystemSettings,
} from './system';

export type * from './billing';
export type * from './camera';
export type * from './media';
export type * from './security';
export type * from './storage';
export type * from './system';

/** The capabilities that services use. None of them needs React. */
export interface ServicePlatform {
  authentication: DeviceAuthentication;
  billing: Billing;
  clock: Clock;
  crypto: Cryptography;
  documents: DocumentPicker;
  files: FileStore;
  images: ImageProcessor;
  lifecycle: Lifecycle;
  mediaPicker: MediaPicker;
  network: Network;
  openId: OpenIdClient;
  printer: Printer;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  server: ServerConfiguration;
  sharing: Sharing;
  sqlite: SqliteDriver;
  systemSettings: SystemSettings;
  videos: VideoProcessor;
}

/** Everything that an entry point hands to `<App>`. */
export interface AppPlatform extends ServicePlatform {
  camera: Camera;
  motion: MotionSensor;
  viewCapturer: ViewCapturer;
  DatePicker: DatePickerComponent;
  VideoPlayer: VideoPlayerComponent;
}
