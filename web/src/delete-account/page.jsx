import { getLegalLinks } from "@fourways/domain/legal-links";
import { formatContact, isEmail } from "@fourways/domain/phone";
import { useQuery } from "@tanstack/react-query";

import { createApiClient } from "#shared/api-client.js";
import { Brand } from "#shared/components/brand.jsx";
import { Panel } from "#shared/components/panel.jsx";

const api = createApiClient({ getToken: () => null, onUnauthenticated: () => {} });

const EMAIL_SUBJECT = encodeURIComponent("Delete my account");

const getContactUrl = (contact) =>
  isEmail(contact) ? `mailto:${contact}?subject=${EMAIL_SUBJECT}` : `tel:${contact}`;

export function DeleteAccountPage() {
  const { data: config = {} } = useQuery({
    queryKey: ["config"],
    queryFn: () => api.get("/config"),
  });
  const contact = config.support_contact;

  return (
    <main className="stack">
      <Brand />
      <h1>Delete your account</h1>
      <Panel variant="leading" title="In the Fourways app">
        <ol className="steps">
          <li>Sign in with the phone number or email on your account. Any phone will do.</li>
          <li>
            Open <strong>Settings</strong>, and tap <strong>Delete account</strong>.
          </li>
          <li>
            Tap <strong>Delete my account</strong>. It takes effect at once, and can&apos;t be
            undone.
          </li>
        </ol>
        <p className="muted">If a job is running, finish or cancel it first.</p>
      </Panel>
      {contact && (
        <Panel title="No longer have the app?">
          <p>
            Ask us to delete your account at{" "}
            <a href={getContactUrl(contact)}>{formatContact(contact)}</a>. Tell us the phone number
            or email that you sign in with, and we&apos;ll confirm with you there first.
          </p>
        </Panel>
      )}
      <Panel title="What we erase">
        <p>
          Your name, phone number, email and saved cards, and your photos, messages, comments,
          addresses and exact locations.
        </p>
        <p>
          If a job is in dispute, or your earnings from it are still held, your messages, photos and
          locations on that job stay until that ends.
        </p>
      </Panel>
      <Panel title="What we keep">
        <p>
          Each job&apos;s dates, amounts, stars and general region stay on record, without your
          name. A provider&apos;s business name stays on its customers&apos; receipts.
        </p>
        <p>
          If you owe money or are suspended, we keep a scrambled form of your phone number for up to
          45 days, or of your email for up to a year.
        </p>
      </Panel>
      <footer className="row wrap">
        {getLegalLinks(config).map(({ label, url }) => (
          <a key={label} href={url}>
            {label}
          </a>
        ))}
      </footer>
    </main>
  );
}
