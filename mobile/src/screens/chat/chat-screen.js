import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";

export const ChatScreen = () => <Screen header={<Header title="Chat" />} />;
