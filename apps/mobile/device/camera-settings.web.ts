export const CAMERA_ADVICE = 'To take a selfie, allow the camera for this site in your browser’s settings.';

// A page cannot link to the browser's own settings.
export const openCameraSettings = null;
