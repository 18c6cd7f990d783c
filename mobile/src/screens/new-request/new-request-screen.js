import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const NewRequestScreen = () => <Screen header={<Header title="New request" />} />;
