import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const RateScreen = () => <Screen header={<Header title="Rate provider" />} />;
