import { Suspense, type ReactNode } from "react";

import { CrashBoundary } from "@/components/ui/crash-boundary";
import { Loading } from "@/components/ui/empty-state";
import { forgetFailedLoad } from "./lazy-screens";

/** Stands in for a screen while its script loads, and after the load fails or the screen crashes. */
export function ScreenBoundary({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  return (
    <CrashBoundary onRetry={forgetFailedLoad} onBack={onBack}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </CrashBoundary>
  );
}
