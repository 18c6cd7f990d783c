import { SECOND } from "@fourways/domain/time";
import { CircleAlert, CircleCheck, X } from "lucide-react";
import { useEffect } from "react";
import { create } from "zustand";

import { IconButton } from "#shared/components/button.jsx";

const TOAST_DURATION = 6 * SECOND;

const useToast = create(() => ({ toast: null }));

export const showToast = (text, tone) => useToast.setState({ toast: { text, tone } });
const hideToast = () => useToast.setState({ toast: null });

export function Toast() {
  const { toast } = useToast();
  useEffect(() => {
    // A warning stays until it is dismissed.
    if (toast?.tone !== "success") return;
    const timer = setTimeout(hideToast, TOAST_DURATION);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div role="status">
      {toast && (
        <p className="toast row" data-tone={toast.tone}>
          {toast.tone === "success" ? <CircleCheck size={20} /> : <CircleAlert size={20} />}
          {toast.text}
          <IconButton icon={X} label="Dismiss" variant="link" onClick={hideToast} />
        </p>
      )}
    </div>
  );
}
