import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const RequestScreen = () => <Screen header={<Header title="Request" />} />;
