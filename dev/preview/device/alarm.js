import { emergencyLeadSound } from "@fourways/mobile/design/sounds";

export const alarm = {
  // A browser refuses sound until its page has been clicked.
  play: () => new Audio(emergencyLeadSound).play().catch(() => {}),
};
