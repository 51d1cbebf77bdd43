import { html, htmlDocument, type Html } from "./html";

const page = (heading: string, body: Html) =>
  htmlDocument(
    heading,
    html`<h1>${heading}</h1>
      ${body}`,
  );

export const unknownLinkPage = page(
  "This link doesn't work",
  html`<p>It may be cut short, or the garage no longer keeps your details. Try the link in your latest reminder.</p>`,
);

const OPTED_OUT = { heading: "You are unsubscribed", sends: "no longer sends", action: "Resubscribe" };
const SUBSCRIBED = { heading: "Your reminders are on", sends: "sends", action: "Unsubscribe" };

/** Always offers the way back, because mail scanners open links. The action is relative, to work behind a proxy. */
export function subscriptionPage(businessName: string, token: string, optedOut: boolean): string {
  const { heading, sends, action } = optedOut ? OPTED_OUT : SUBSCRIBED;
  return page(
    heading,
    html`<p><bdi>${businessName}</bdi> ${sends} you an email before each appointment.</p>
      <form method="post" action="${action.toLowerCase()}?token=${token}">
        <button style="font: inherit; padding: 0.75em 1.5em">${action}</button>
      </form>`,
  );
}
