import { formatJobTime } from "@fourways/domain/job-time";
import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";
import { Eye, MessageCircle } from "lucide-react";
import { useState } from "react";

import { api, API_ROOT } from "#console/api.js";
import { focusOnMount } from "#console/components/page.jsx";
import { countOf } from "#console/format.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

import { JobPhoto } from "./job-evidence.jsx";

function Message({ message: { sender_id, text, image_key, created_at }, request }) {
  const author = sender_id === request.trucker_id ? "Driver" : "Provider";
  const zone = request.time_zone;
  const time = formatJobTime(created_at, zone, { now: request.created_at, viewerZone: zone });
  return (
    <li data-author={author}>
      <p className="caption">
        {author}, {time}
      </p>
      {image_key && <JobPhoto storageKey={image_key} label={`${author}'s photo`} />}
      {text && <p className="bubble user-text">{text}</p>}
      {!text && !image_key && <p className="bubble muted">Erased with the account</p>}
    </li>
  );
}

/** Closed until the operator gives a reason. Each read is logged, so none is automatic. */
export function ChatPanel({ request, messageCount }) {
  const [isAsking, setIsAsking] = useState(false);
  const [messages, setMessages] = useState(null);
  const form = useApiForm(requiredReasonSchema, { reason: "" });
  const path = `${API_ROOT}/jobs/${request.id}/chat`;

  const loadLatest = form.createSubmitHandler(async ({ reason }) => {
    setMessages((await api.post(path, { reason })).items);
  });
  const loadEarlier = form.createSubmitHandler(async ({ reason }) => {
    const { items } = await api.post(path, { reason, before_seq: messages[0].seq });
    setMessages([...items, ...messages]);
  });

  if (messageCount === 0) return <Panel title="Chat" note="No messages" />;
  return (
    <Panel
      title="Chat"
      note={
        <>
          <Eye size={14} /> Opening is logged
        </>
      }
    >
      {!isAsking && (
        <>
          <p className="muted">{countOf(messageCount, "message")}</p>
          <Button icon={MessageCircle} onClick={() => setIsAsking(true)}>
            Open chat
          </Button>
        </>
      )}
      {isAsking && !messages && (
        <form className="stack" onSubmit={loadLatest}>
          <TextField label="Why are you opening it?" autoFocus {...form.getFieldProps("reason")} />
          <Button type="submit" icon={MessageCircle} isBusy={form.isSubmitting}>
            Open chat
          </Button>
        </form>
      )}
      {messages?.[0].seq > 1 && (
        <Button variant="link" isBusy={form.isSubmitting} onClick={loadEarlier}>
          Show earlier messages
        </Button>
      )}
      {messages && (
        <ol className="chat" tabIndex={-1} ref={focusOnMount}>
          {messages.map((message) => (
            <Message key={message.id} message={message} request={request} />
          ))}
        </ol>
      )}
      {messages?.at(-1).seq < messageCount && (
        <Button variant="link" isBusy={form.isSubmitting} onClick={loadLatest}>
          Show new messages
        </Button>
      )}
      <FormError message={form.error} />
    </Panel>
  );
}
