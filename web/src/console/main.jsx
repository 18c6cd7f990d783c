import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { BrowserRouter } from "react-router";

import { ApiContext } from "#shared/api-context.js";
import "#shared/configure-zod.js";
import { createQueryClient } from "#shared/query-client.js";
import { applyTheme } from "#shared/theme.js";

import { api } from "./api.js";
import { App } from "./app.jsx";
import { useSession } from "./session.js";
import "./styles/layout.css";
import "./styles/records.css";
import "./styles/tables.css";

const queryClient = createQueryClient();
useSession.subscribe(({ token }, previous) => token !== previous.token && queryClient.clear());
// Signing in or out in one tab does so in all.
window.addEventListener("storage", () => useSession.persist.rehydrate());

applyTheme();
createRoot(document.getElementById("root")).render(
  <QueryClientProvider client={queryClient}>
    <ApiContext value={api}>
      <BrowserRouter basename="/console">
        <App />
      </BrowserRouter>
    </ApiContext>
  </QueryClientProvider>,
);
