import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const SettingsScreen = () => <Screen header={<Header title="Settings" />} />;
