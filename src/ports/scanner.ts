import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called once for each QR code, however long it stays in view. */
  onScan(text: string): void;
  /** The camera would not start. */
  onFail(): void;
}

export interface ScannerPort {
  /** The camera's picture, filling its parent. It needs the camera permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
