import type { Reading } from "./text";

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;

const PRIVATE_HOSTS = [
  /^(10|127)(\.\d{1,3}){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d{1,3}){2}$/,
  /^\[(::1|f[cd][0-9a-f]{2}:.*|fe80:.*)\]$/,
  /^localhost$|\.(local|internal|home\.arpa)$/,
];

/** Reads the server's address as a base URL. Passwords cross plain HTTP unprotected, so that stays on private networks. */
export function readServerAddress(typed: string): Reading<string> {
  const [, scheme, typedHost, port = "", path = ""] = ADDRESS.exec(typed.trim()) ?? [];
  if (!typedHost) return { error: "Enter the server's address, such as https://garage.example.com." };

  const host = typedHost.toLowerCase();
  const isPrivate = PRIVATE_HOSTS.some((pattern) => pattern.test(host));
  const protocol = scheme?.toLowerCase() ?? (isPrivate ? "http" : "https");
  if (protocol === "http" && !isPrivate) {
    return { error: "Use https://. Plain http:// is only for addresses on your own network." };
  }
  // People paste the address that the server prints, which is that of the browser build.
  return { value: `${protocol}://${host}${port}${path.replace(/\/app(\/.*)?$|\/+$/, "")}` };
}
