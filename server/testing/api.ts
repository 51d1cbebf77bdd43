import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse battery";

/** One bay in Berlin, open every day from 08:00 to 18:00. */
export const BUSINESS = {
  name: "Kowalski Motors",
  currency: "EUR",
  timeZone: "Europe/Berlin",
  slotStepMin: 15,
  capacity: 1,
  clientReminderHours: 24,
  ownReminderMin: 30,
  senderName: "Kowalski Motors",
  workingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, isOpen: true, start: "08:00", end: "18:00" })),
};

/**
 * A client of the API. `send` gives `{status, headers, body}` whatever the status;
 * `get`, `post`, `put` and `delete` give the body, and throw if the request was refused.
 */
export function apiAt(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get("content-type")?.includes("json");
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  const succeeding = (method) => async (path, body?) => {
    const answer = await send(method, path, body);
    if (answer.status >= 400) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    url,
    token,
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    delete: succeeding("DELETE"),
  };
}

/** A client for a new account that has no business yet. */
export async function newAccount(url, email = `${randomUUID()}@example.com`) {
  const { token, userId } = await apiAt(url).post("/auth/signin", { email, password: PASSWORD, create: true });
  return { ...apiAt(url, token), email, password: PASSWORD, userId };
}

/** A client for a new account whose business is set up and empty. */
export async function newBusiness(url, fields = {}) {
  const account = await newAccount(url);
  return { ...account, business: await account.put("/business", { ...BUSINESS, ...fields }) };
}

/** A business with two services, a client and her car, and short ways to book and to change a booking. */
export async function newGarage(url, fields = {}) {
  const api = await newBusiness(url, fields);
  const category = await api.post("/categories", { name: "Maintenance" });
  const addService = (name, priceMinor, durationMin) =>
    api.post("/services", { categoryId: category.id, name, priceMinor, durationMin });
  const oil = await addService("Oil change", 4000, 30);
  const brakes = await addService("Brake check", 2500, 45);
  const client = await api.post("/clients", { name: "Ana Díaz", phone: "07700 900123", email: "ana@example.com" });
  const vehicle = await api.post("/vehicles", { clientId: client.id, make: "Ford", model: "Focus", plate: "AB12CDE" });

  /** The body of a POST for an oil change. */
  const booking = (start, more = {}) => ({
    clientId: client.id,
    vehicleId: vehicle.id,
    start,
    items: [{ serviceId: oil.id }],
    ...more,
  });

  return {
    ...api,
    category,
    oil,
    brakes,
    client,
    vehicle,
    booking,
    book: (start, more?) => api.post("/appointments", booking(start, more)),
    change: ({ id, version }, change) => api.put(`/appointments/${id}`, { version, ...change }),
    tryChange: ({ id, version }, change) => api.send("PUT", `/appointments/${id}`, { version, ...change }),
  };
}
