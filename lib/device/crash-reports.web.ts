/** Sentry would add 935 KB to the browser's first script, so there errors go to the console alone. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
