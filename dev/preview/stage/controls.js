import { DECLINED_CENTS, TEST_CARDS } from "@fourways/dev/test-cards";
import { TEST_LOGINS } from "@fourways/dev/test-logins";
import { formatMoney } from "@fourways/domain/money";
import { useEffect, useState } from "react";

import { PositionControl } from "./position-control.js";
import { findPaymentLink, openOnStage } from "./share-sheet.js";

const { visa, bankCheck, declined, captureFails } = TEST_CARDS;

export function Controls({ showsBoth }) {
  return (
    <aside>
      <h1>Dev controls</h1>
      <nav>
        {Object.keys(TEST_LOGINS).map((role) => (
          <a key={role} href={`/dev/login/${role}`}>
            Be the {role}
          </a>
        ))}
        {!showsBoth && <a href="/both">Both phones, side by side</a>}
      </nav>

      <h2>Position</h2>
      <PositionControl />
      <p>To lose the signal, choose Offline in your browser&apos;s developer tools.</p>

      <h2>Test cards</h2>
      {[visa, bankCheck, declined, captureFails].map(({ label, number }) => (
        <p key={number} className="pair">
          {label} <code>{number}</code>
        </p>
      ))}
      <p>Any expiry ahead, any CVC and ZIP. Exactly {formatMoney(DECLINED_CENTS)} is declined.</p>

      <h2>Texts and mail</h2>
      <Outbox />
    </aside>
  );
}

function Outbox() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const read = async () => setMessages(await (await fetch("/dev/outbox")).json());
    const timer = setInterval(() => read().catch(() => {}), 1000);
    return () => clearInterval(timer);
  }, []);

  if (messages.length === 0) return <p>Sign-in codes and alerts land here.</p>;
  return messages.map(({ to, text, sent_at }) => (
    <blockquote key={to + sent_at + text}>
      <small>To {to}</small>
      {text}
      {findPaymentLink(text) && <button onClick={() => openOnStage(text)}>Open the link</button>}
    </blockquote>
  ));
}
