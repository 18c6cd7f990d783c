import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const HomeScreen = () => <Screen header={<Header title="Home" />} />;
