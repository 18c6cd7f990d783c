import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";

import { ApiContext } from "#shared/api-context.js";
import { createQueryClient } from "#shared/query-client.js";
import { applyTheme } from "#shared/theme.js";

import { api } from "./api.js";
import { App } from "./app.jsx";
import { readTokenFromUrl } from "./session.js";
import "./styles/layout.css";
import "./styles/booking.css";
import "./styles/job.css";

readTokenFromUrl();
window.addEventListener("hashchange", () => location.reload());
// Back from a processor's page can restore this one as it was left, in the middle of a payment.
window.addEventListener("pageshow", ({ persisted }) => persisted && location.reload());

applyTheme();
createRoot(document.getElementById("root")).render(
  <QueryClientProvider client={createQueryClient()}>
    <ApiContext value={api}>
      <App />
    </ApiContext>
  </QueryClientProvider>,
);
