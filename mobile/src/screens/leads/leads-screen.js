import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const LeadsScreen = () => <Screen header={<Header title="Leads" />} />;
