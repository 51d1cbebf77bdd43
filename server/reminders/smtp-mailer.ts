import { createTransport } from "nodemailer";
import type { Logger } from "pino";

import type { Mailer, Outcome } from "./mailer";

const TIMEOUTS = { dnsTimeout: 15_000, connectionTimeout: 15_000, greetingTimeout: 30_000, socketTimeout: 60_000 };

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

function outcomeOf({ code, responseCode }: SmtpError, messageWentOut: boolean): Outcome {
  if (responseCode) return responseCode >= 500 ? "rejected" : "deferred";
  // With no reply, this is nodemailer's own refusal of the address.
  if (code === "EENVELOPE") return "rejected";
  return messageWentOut ? "unknown" : "deferred";
}

export const smtpMailer = (url: string, log: Logger): Mailer => ({
  async send({ to, unsubscribeUrl, ...content }, signal) {
    // The error for a lost connection is the same at every stage, so the stage is read off the message's stream.
    let messageWentOut = false;
    const transport = createTransport({ url, ...TIMEOUTS }).use("stream", ({ message }, done) => {
      message?.processFunc((stream) => stream.once("resume", () => (messageWentOut = true)));
      done();
    });

    try {
      await transport.sendMail({
        ...content,
        to: { name: "", address: to },
        list: { unsubscribe: unsubscribeUrl },
        headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click", "Auto-Submitted": "auto-generated" },
        signal,
      });
      return "sent";
    } catch (error) {
      const { code, command, responseCode, message } = error as SmtpError;
      const outcome = outcomeOf(error as SmtpError, messageWentOut);
      // Only the socket's own message, such as a bad certificate: a mail server's may repeat the client's address.
      const reason = code === "ESOCKET" ? message : undefined;
      log.warn({ code, command, responseCode, reason, outcome }, "A reminder email failed");
      return outcome;
    }
  },
});
