import type { AxiosRequestConfig } from "axios";

import { useConnection } from "../connection";
import { useSession } from "../session/store";
import { ApiError, failedWith } from "./error";
import { send } from "./http";

const signedOut = () => new ApiError("unauthorized", "Please sign in again.");

/** Calls the server as the signed-in account, and notes what the answer tells of the connection and the session. */
export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { account, token } = useSession.getState();
  if (!account || !token) throw signedOut();
  // Whoever is signed in when the call ends must not be handed the last account's data, nor its failure.
  const isCurrent = () => useSession.getState().token === token;

  try {
    const headers = { Authorization: `Bearer ${token}` };
    const answer = await send<Answer>({ ...config, baseURL: account.serverUrl, headers });
    if (!isCurrent()) throw signedOut();
    return answer;
  } catch (error) {
    if (!isCurrent()) throw signedOut();
    if (failedWith(error, "unauthorized")) useSession.setState({ token: null });
    if (failedWith(error, "unreachable", "timeout")) useConnection.setState({ isOffline: true });
    throw error;
  }
}

export const get = <Answer>(url: string, params?: object): Promise<Answer> => request<Answer>({ url, params });
