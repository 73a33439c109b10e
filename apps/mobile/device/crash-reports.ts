import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

interface CrashContext {
  eventId?: string | null;
  orderId?: string | null;
}

const context: CrashContext = {};

export const noteCrashContext = (ids: CrashContext): void => void Object.assign(context, ids);

export function startCrashReports(): void {
  const apiKey: unknown = Constants.expoConfig?.extra?.bugsnag?.apiKey;
  if (typeof apiKey !== 'string' || !apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would hold addresses and console text, and a payment page's address is a secret.
    enabledBreadcrumbTypes: [],
    onError(report) {
      report.setUser(undefined, undefined, undefined);
      for (const error of report.errors)
        error.errorMessage = error.errorMessage.replace(
          /\S+@\S+|\S*\/pay\w*\/\S+|\d[\d ]{8,}\d/g,
          '[removed]',
        );
      report.addMetadata('arena', { ...context });
    },
  });
}

export function reportCrash(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
  else console.error(error);
}
