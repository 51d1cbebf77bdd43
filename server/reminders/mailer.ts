export interface Mail {
  from: { name: string; address: string };
  to: string;
  subject: string;
  text: string;
  html: string;
  unsubscribeUrl: string;
}

/**
 * - `sent`: the mail server took it.
 * - `deferred`: it surely did not, and may later.
 * - `rejected`: it never will.
 * - `unknown`: the connection was lost after the message had begun to go out.
 */
export type Outcome = "sent" | "deferred" | "rejected" | "unknown";

export interface Mailer {
  send(mail: Mail, signal: AbortSignal): Promise<Outcome>;
}
