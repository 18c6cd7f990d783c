import { useChatOutbox } from "./chat-outbox.js";
import { useFormDrafts } from "./form-drafts.js";
import { useSharingSettings } from "./position-sharing.js";
import { useReadMarks } from "./read-marks.js";
import { useRequestDraft } from "./request-draft.js";

export const accountStores = [
  useRequestDraft,
  useChatOutbox,
  useFormDrafts,
  useReadMarks,
  useSharingSettings,
];
