import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from "axios";

import type { ErrorBody } from "@/core/errors";
import { ApiError, unreachable } from "./error";

const TIMEOUT_MS = 15_000;

const client = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function failureOf(error: unknown, waitedMs: number): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  // Android reports a call that ran out of time as any other network error.
  if (error.code === AxiosError.ETIMEDOUT || (!error.response && waitedMs >= TIMEOUT_MS)) {
    return new ApiError("timeout", "The server took too long to answer. Please try again.");
  }
  const refusal = error.response?.data?.error;
  // An answer in any other shape comes from a proxy in front of a server that is down.
  return refusal?.code ? new ApiError(refusal.code, refusal.message, refusal) : unreachable();
}

export async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const sentAt = Date.now();
  const { status, data } = await client.request<Answer>(config).catch((error: unknown) => {
    throw failureOf(error, Date.now() - sentAt);
  });
  // The sign-in page of a public Wi-Fi answers 200 to anything.
  if (status !== 204 && typeof data !== "object") throw unreachable();
  return data;
}
