// Bugsnag's Expo library does not load in a browser.
export function noteCrashContext(): void {}
export function startCrashReports(): void {}
export const reportCrash = (error: unknown): void => console.error(error);
