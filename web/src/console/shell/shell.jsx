import { useMutation } from "@tanstack/react-query";
import { History, Inbox, LogOut, Users, Wallet, Wrench } from "lucide-react";
import { NavLink, Outlet, useLocation } from "react-router";

import { api, API_ROOT } from "#console/api.js";
import { Toast } from "#console/components/toast.jsx";
import { formatQueueCount, useQueue } from "#console/queue/use-queue.js";
import { endSession, useSession } from "#console/session.js";
import { Brand } from "#shared/components/brand.jsx";
import { IconButton } from "#shared/components/button.jsx";

const NavItem = ({ to, icon: Icon, label, children }) => (
  <NavLink to={to}>
    <Icon size={20} />
    <span>{label}</span> {children}
  </NavLink>
);

function Sidebar() {
  const name = useSession((session) => session.name);
  const { data: queue } = useQueue();
  const signOut = useMutation({
    mutationFn: () => api.post(`${API_ROOT}/sign-out`),
    onSettled: endSession,
  });

  return (
    <header className="sidebar">
      <Brand caption="Console" />
      <nav aria-label="Pages">
        <NavItem to="/" icon={Inbox} label="Queue">
          {queue?.items.length > 0 && <span className="badge">{formatQueueCount(queue)}</span>}
        </NavItem>
        <NavItem to="/jobs" icon={Wrench} label="Jobs" />
        <NavItem to="/accounts" icon={Users} label="Accounts" />
        <NavItem to="/money" icon={Wallet} label="Money" />
        <NavItem to="/activity" icon={History} label="Activity" />
      </nav>
      <div className="row spread operator">
        <div>
          <strong title={name}>{name}</strong>
          <p className="caption">Operator</p>
        </div>
        <IconButton
          icon={LogOut}
          label="Sign out"
          variant="link"
          onClick={() => signOut.mutate()}
        />
      </div>
    </header>
  );
}

export function Shell() {
  const { pathname } = useLocation();
  return (
    <div className="shell">
      <Sidebar />
      {/* The key gives each job and account its own forms and scroll position. */}
      <div className="content" key={pathname}>
        <Outlet />
      </div>
      <Toast />
    </div>
  );
}
