export { RoleChoiceScreen as default } from "#src/screens/onboarding/role-choice-screen";
