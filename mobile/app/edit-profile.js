export { EditProfileScreen as default } from "#src/screens/settings/edit-profile-screen";
