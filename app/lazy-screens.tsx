import { use, type ComponentType } from "react";

import type * as LaterScreens from "./later-screens";

type Screens = typeof LaterScreens;

let loaded: Screens | undefined;
let loading: Promise<Screens> | undefined;

const fetchScreens = () => import("./later-screens").then((screens) => (loaded = screens));

/** A failed load is kept until this is called: one that every render started again would never be seen to fail. */
export function forgetFailedLoad(): void {
  loading = undefined;
}

/** Fetches the other screens while the user reads the first, so that they open at once, and offline too. */
export function preloadScreens(): () => void {
  const timer = setTimeout(() => fetchScreens().catch(() => undefined), 200);
  return () => clearTimeout(timer);
}

/** Like `React.lazy`, which however suspends on first use even when the script is already here. */
export function deferred<Name extends keyof Screens>(name: Name): Screens[Name] {
  function Deferred(props: object) {
    const Screen = (loaded ?? use((loading ??= fetchScreens())))[name] as ComponentType;
    return <Screen {...props} />;
  }
  return Deferred as Screens[Name];
}
