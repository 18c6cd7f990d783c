import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const EarningsScreen = () => <Screen header={<Header title="Earnings" />} />;
