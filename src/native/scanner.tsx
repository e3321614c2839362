import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerPort, ViewfinderProps } from '../ports/scanner';

function Viewfinder({ onScan, onFail }: ViewfinderProps) {
  // The camera reports a code again every 500 ms for as long as it sees it.
  const lastText = useRef<string | null>(null);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => {
        if (data === lastText.current) return;
        lastText.current = data;
        onScan(data);
      }}
      onMountError={onFail}
    />
  );
}

export const createNativeScanner = (): ScannerPort => ({ Viewfinder });
