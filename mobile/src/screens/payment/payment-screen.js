import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const PaymentScreen = () => <Screen header={<Header title="Payment" />} />;
