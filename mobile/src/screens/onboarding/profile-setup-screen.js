import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const ProfileSetupScreen = () => <Screen header={<Header title="Profile" />} />;
