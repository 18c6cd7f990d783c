import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const NotificationsScreen = () => <Screen header={<Header title="Notifications" />} />;
