import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const JobsScreen = () => <Screen header={<Header title="Jobs" />} />;
