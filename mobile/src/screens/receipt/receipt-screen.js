import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const ReceiptScreen = () => <Screen header={<Header title="Receipt" />} />;
