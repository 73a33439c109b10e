// In a browser, expo-camera fetches its decoder from another site. A hand-held scanner types into the search box.
export const CAN_SCAN = false;

export const Scanner = (): null => null;
