/** The phone's network: expo-network's events, and the `XMLHttpRequest` that axios uses, carried by Node's `fetch`. */

const listeners = new Set<(state) => void>();
const inFlight = new Set<XMLHttpRequest>();

const carry = (_request, deliver) => deliver();

export const network = {
  isConnected: true,
  /** Every request so far, as `{ method, url, headers, body, timeout }`. */
  requests: [],
  /** Stands between the app and the server. `deliver()` resolves to the server's answer, `{ status, text }`. */
  intercept: carry,

  setConnected(isConnected) {
    network.isConnected = isConnected;
    for (const listener of listeners) listener({ isConnected, isInternetReachable: isConnected });
  },

  /** Lets the time run out for every request that still waits. */
  timeOut: () => [...inFlight].forEach((request) => request.end("ontimeout")),

  /** Ends every request that still waits, as the system does when it ends the app. */
  hangUp: () => [...inFlight].forEach((request) => request.end("onabort")),

  reset: () => Object.assign(network, { isConnected: true, requests: [], intercept: carry }),
};

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

async function deliver({ method, url, headers, body }) {
  if (!network.isConnected || new URL(url).hostname !== "127.0.0.1") throw new Error("No route to the host.");
  const response = await fetch(url, { method, headers, body });
  return { status: response.status, text: await response.text() };
}

export class XMLHttpRequest {
  onloadend = null;
  status = 0;
  timeout = 0;
  responseText = "";
  request = { method: "", url: "", headers: {} };

  open(method, url) {
    Object.assign(this.request, { method, url });
  }

  setRequestHeader(name, value) {
    this.request.headers[name] = value;
  }

  getAllResponseHeaders() {
    return "";
  }

  async send(body) {
    const request = { ...this.request, body, timeout: this.timeout };
    network.requests.push(request);
    inFlight.add(this);
    try {
      const { status, text } = await network.intercept(request, () => deliver(request));
      Object.assign(this, { status, responseText: text });
      this.end("onloadend");
    } catch {
      this.end("onerror");
    }
  }

  abort() {
    this.end("onabort");
  }

  end(handler) {
    if (inFlight.delete(this)) this[handler]();
  }
}
