import type { View } from 'react-native';

/** A smaller PNG is empty or cut short. */
export const MIN_CAPTURE_BYTES = 1000;

/** The system's share sheet. Each call that opens it resolves once it has closed. */
export interface SharePort {
  /** Offers a file of the files port, under the name that it has there. */
  offerFile(path: string, mimeType: string): Promise<void>;
  /** Draws a mounted view as a PNG at the screen's density, and gives its URI. Rejects if it is empty. */
  capture(view: View): Promise<string>;
  /** Offers a captured PNG under a file name. */
  offerPicture(uri: string, fileName: string): Promise<void>;
  /** Deletes every captured or offered picture. */
  removePictures(): Promise<void>;
}
