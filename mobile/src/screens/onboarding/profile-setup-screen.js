import { Redirect, useLocalSearchParams } from "expo-router";
import { Controller } from "react-hook-form";

import { Header } from "#src/components/header";
import { Footnote } from "#src/components/notice";
import { ProfileForm } from "#src/screens/profile/profile-form";
import { useProfileForm } from "#src/screens/profile/use-profile-form";
import { AlertsRow } from "#src/screens/settings/alerts-row";

import { StepIntro } from "./step-intro.js";

const WORDS = {
  trucker: {
    subtitle: "Trucker",
    title: "Who's driving?",
    intro: "So the provider you pick knows who to call, and which truck to look for.",
  },
  provider: {
    subtitle: "Provider",
    title: "About your business",
    intro: "You'll get leads for the services and the area you set here.",
  },
};

export function ProfileSetupScreen() {
  const { role } = useLocalSearchParams();
  return Object.hasOwn(WORDS, role) ? <Setup key={role} role={role} /> : <Redirect href="/role" />;
}

function Setup({ role }) {
  const { subtitle, title, intro } = WORDS[role];
  const profile = useProfileForm(role);

  return (
    <ProfileForm
      profile={profile}
      header={<Header title="Set up your profile" subtitle={subtitle} />}
      intro={<StepIntro title={title}>{intro}</StepIntro>}
    >
      <Controller
        control={profile.form.control}
        name="alerts_enabled"
        render={({ field }) => <AlertsRow value={field.value} onChange={field.onChange} />}
      />
      <Footnote icon="lock">
        Saving makes this a {role} account for good. Not a {role}? Go back and choose again.
      </Footnote>
    </ProfileForm>
  );
}
