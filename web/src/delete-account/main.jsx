import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";

import { createQueryClient } from "#shared/query-client.js";
import { applyTheme } from "#shared/theme.js";

import { DeleteAccountPage } from "./page.jsx";
import "./page.css";

applyTheme();
createRoot(document.getElementById("root")).render(
  <QueryClientProvider client={createQueryClient()}>
    <DeleteAccountPage />
  </QueryClientProvider>,
);
