/** Passes plain text to other apps. */
export interface TextSharePort {
  /** Rejects if the clipboard did not accept `text`. */
  copyText(text: string): Promise<void>;
  /** Opens the system's share sheet. A dismissed sheet is not an error. */
  shareText(text: string): Promise<void>;
}
