import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const WelcomeScreen = () => <Screen header={<Header title="Welcome" />} />;
