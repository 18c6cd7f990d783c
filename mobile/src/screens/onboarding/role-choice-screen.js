import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const RoleChoiceScreen = () => <Screen header={<Header title="Role" />} />;
