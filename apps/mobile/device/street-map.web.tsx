// react-native-maps does not load in a browser.
export const StreetMap = (): null => null;
