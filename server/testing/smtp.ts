import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

export const smtpReply = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/**
 * A real SMTP server on loopback. `onRecipient` and `onMessage` may give a refusing reply,
 * or `hangUp()`, or a promise that keeps the client waiting. Other options go to `SMTPServer`.
 */
export async function anSmtpServer({ onRecipient = undefined, onMessage = undefined, ...options } = {}) {
  const received = [];
  const sockets = new Map();
  const hangUp = (session) => () => new Promise(() => sockets.get(session.remotePort).destroy());

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: async ({ address }, session, done) => done(await onRecipient?.(address, hangUp(session))),
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done(await onMessage?.(hangUp(session)));
    },
    ...options,
  }).on("error", () => {});

  const listener = smtp.listen(0, "127.0.0.1").on("connection", (socket) => sockets.set(socket.remotePort, socket));
  await once(listener, "listening");
  const close = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(close);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, received, close };
}
