import { useNavigation } from "expo-router";

import { Button } from "#src/components/button";
import { goBack, Header } from "#src/components/header";
import { useUser } from "#src/hooks/use-account";
import { ProfileForm } from "#src/screens/profile/profile-form";
import { useProfileForm } from "#src/screens/profile/use-profile-form";

export function EditProfileScreen() {
  const navigation = useNavigation();
  // On a slow signal, the person may have left before the save is answered.
  const profile = useProfileForm(useUser().role, () => navigation.isFocused() && goBack());
  const { isDirty } = profile.form.formState;

  return (
    <ProfileForm
      profile={profile}
      header={
        <Header title="Edit profile" subtitle={isDirty && "Not saved yet"}>
          {isDirty && <Button label="Discard" variant="link" onPress={profile.discard} />}
        </Header>
      }
    />
  );
}
