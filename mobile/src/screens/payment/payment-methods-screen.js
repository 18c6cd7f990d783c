import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const PaymentMethodsScreen = () => <Screen header={<Header title="Payment methods" />} />;
