import { FEE_PERCENT } from "@fourways/domain/money";
import { formatContact } from "@fourways/domain/phone";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { BrandHeader } from "#src/components/header";
import { Icon, IconBadge } from "#src/components/icon";
import { Column, Divider, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { useSignOut, useUser } from "#src/hooks/use-account";

import { StepIntro } from "./step-intro.js";

const ROLES = [
  {
    role: "trucker",
    title: "Trucker",
    caption: "I drive, and need help on the road",
    icon: "truck",
    tone: "accent",
    points: [
      "Ask for help in seconds",
      "Compare firm prices and ratings",
      "Pay only the price you approve",
    ],
  },
  {
    role: "provider",
    title: "Provider",
    caption: "I tow, fix or wash trucks",
    icon: "wrench",
    tone: "violet",
    points: [
      "Get leads in your service area",
      "Payment is held before you roll",
      `Quote free, keep ${100 - FEE_PERCENT}% of each job`,
    ],
  },
];

const RoleCard = ({ role, title, caption, icon, tone, points }) => (
  <Panel
    leading
    label={title}
    accessibilityHint={caption}
    onPress={() => router.navigate({ pathname: "/profile-setup", params: { role } })}
  >
    <Row>
      <IconBadge name={icon} tone={tone} size={56} />
      <Column gap="none" grow>
        <Text variant="price">{title}</Text>
        <Text variant="caption" tone="soft">
          {caption}
        </Text>
      </Column>
      <Icon name="chevron-right" tone={tone} />
    </Row>
    <Divider />
    <Column gap="xs">
      {points.map((point) => (
        <Row key={point}>
          <Icon name="check" tone={tone} size={18} />
          <Text tone="soft" grow>
            {point}
          </Text>
        </Row>
      ))}
    </Column>
  </Panel>
);

export function RoleChoiceScreen() {
  const { identity } = useUser();
  const signOut = useSignOut();

  return (
    <Screen
      header={
        <BrandHeader subtitle={formatContact(identity.address)}>
          <Button label="Sign out" variant="link" onPress={signOut} />
        </BrandHeader>
      }
    >
      <StepIntro title="Which one are you?">
        {"An account has one role. It can't be changed once your profile is saved."}
      </StepIntro>
      {ROLES.map((choice) => (
        <RoleCard key={choice.role} {...choice} />
      ))}
    </Screen>
  );
}
