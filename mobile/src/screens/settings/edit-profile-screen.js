import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const EditProfileScreen = () => <Screen header={<Header title="Edit profile" />} />;
