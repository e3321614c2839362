import type { View } from 'react-native';

/** The system's share sheet. Each call that opens it resolves once it has closed. */
export interface SharePort {
  /** Offers a file of the files port, under the name that it has there. */
  offerFile(path: string, mimeType: string): Promise<void>;
  /** Draws a mounted view as a PNG with the screen's own pixel density, and gives its URI. */
  capture(view: View): Promise<string>;
  /** Offers a captured PNG under a file name. */
  offerPicture(uri: string, fileName: string): Promise<void>;
}
