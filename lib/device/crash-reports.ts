import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";

import { useSession } from "../session/store";

/**
 * Keeps the kind of error, its stack, the build and the phone's model. All else is left out, and not filtered:
 * even an error's message may quote what was typed, and a phone is often named after its owner.
 */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } = event;
  const errors = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({ type, stacktrace, mechanism }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    exception: { values: errors },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    user: { id: event.user?.id },
  };
}

/** Does nothing unless the build was given a DSN. */
export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== "string" || dsn === "") return;

  // Breadcrumbs hold addresses with search text. A native crash skips `beforeSend`, so none may be kept at all.
  Sentry.init({ dsn, maxBreadcrumbs: 0, enableAutoSessionTracking: false, beforeSend: withoutPersonalData });
  useSession.subscribe(({ account }) => Sentry.setUser(account && { id: account.userId }));
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
