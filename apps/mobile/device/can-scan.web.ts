// Without the browser's own decoder, expo-camera would fetch one from another site.
export const CAN_SCAN = 'BarcodeDetector' in window;
