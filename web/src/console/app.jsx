import { Navigate, Route, Routes } from "react-router";

import { AccountPage } from "./accounts/account-page.jsx";
import { AccountsPage } from "./accounts/accounts-page.jsx";
import { ActivityPage } from "./activity/activity-page.jsx";
import { JobPage } from "./jobs/job-page.jsx";
import { JobsPage } from "./jobs/jobs-page.jsx";
import { MoneyPage } from "./money/money-page.jsx";
import { QueuePage } from "./queue/queue-page.jsx";
import { useSession } from "./session.js";
import { Shell } from "./shell/shell.jsx";
import { SignInPage } from "./shell/sign-in-page.jsx";

export function App() {
  const token = useSession((session) => session.token);
  if (!token) return <SignInPage />;

  return (
    <Routes>
      <Route element={<Shell />}>
        <Route index element={<QueuePage />} />
        <Route path="jobs" element={<JobsPage />} />
        <Route path="jobs/:id" element={<JobPage />} />
        <Route path="accounts" element={<AccountsPage />} />
        <Route path="accounts/:id" element={<AccountPage />} />
        <Route path="money" element={<MoneyPage />} />
        <Route path="activity" element={<ActivityPage />} />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Route>
    </Routes>
  );
}
