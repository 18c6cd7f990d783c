import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const SignInScreen = () => <Screen header={<Header title="Sign in" />} />;
