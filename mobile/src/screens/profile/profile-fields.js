import { useController } from "react-hook-form";

import { Chip, ChipGroup } from "#src/components/chip";
import { Deferred } from "#src/components/deferred";
import { SectionTitle } from "#src/components/header";
import { Field, FormField, MoneyField } from "#src/components/text-field";
import { useServiceTypes } from "#src/hooks/use-service-types";
import { BasePicker } from "#src/screens/places/base-picker";

import { RadiusSlider } from "./radius-slider.js";

const PhoneField = (props) => (
  <FormField
    name="phone"
    icon="phone"
    label="Phone number"
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);

export const TruckerFields = ({ control }) => (
  <>
    <FormField
      control={control}
      name="display_name"
      label="Your name"
      icon="user"
      autoComplete="name"
      autoCapitalize="words"
    />
    <PhoneField control={control} hint="Only the provider on your job sees it." />
    <FormField
      control={control}
      name="truck_unit"
      label="Truck unit (optional)"
      icon="truck"
      autoCapitalize="words"
      hint="Like Unit 4471, white Cascadia. It goes on your receipts."
    />
  </>
);

export const ProviderFields = ({ control, scrollRef }) => (
  <>
    <FormField
      control={control}
      name="business_name"
      label="Business name"
      icon="store"
      autoCapitalize="words"
    />
    <PhoneField control={control} hint="The driver sees it once they accept your quote." />
    <Services control={control} />
    <Deferred>
      <ServiceArea control={control} scrollRef={scrollRef} />
      <MoneyField
        control={control}
        name="callout_fee_cents"
        label="Callout fee (optional)"
        hint="It counts inside each quote, and is charged if the driver calls off after you leave."
      />
    </Deferred>
  </>
);

function Services({ control }) {
  const { field, fieldState } = useController({ control, name: "service_types" });
  const offers = (code) => field.value.includes(code);
  const types = useServiceTypes({ refresh: true }).filter(
    ({ code, active }) => active || offers(code),
  );
  const toggle = (code) =>
    field.onChange(
      offers(code) ? field.value.filter((held) => held !== code) : [...field.value, code],
    );

  return (
    <Field label="Services you offer" error={fieldState.error?.message}>
      <ChipGroup label="Services you offer">
        {types.map(({ code, label, icon }) => (
          <Chip
            key={code}
            role="checkbox"
            label={label}
            icon={offers(code) ? "check" : icon}
            selected={offers(code)}
            onPress={() => toggle(code)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function ServiceArea({ control, scrollRef }) {
  const { field: base, fieldState } = useController({ control, name: "base" });
  const search = useController({ control, name: "base_search" });
  const { field: radius } = useController({ control, name: "radius_miles" });
  return (
    <>
      <SectionTitle title="Service area" />
      <BasePicker
        value={base.value}
        radiusMiles={radius.value}
        onChange={base.onChange}
        search={search.field}
        scrollTo={(y) => scrollRef.current.scrollTo({ y })}
        error={(search.fieldState.error ?? fieldState.error)?.message}
      />
      <RadiusSlider miles={radius.value} onChange={radius.onChange} />
    </>
  );
}
