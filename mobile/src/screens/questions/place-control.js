import { IconButton } from "#src/components/button";
import { ListRow } from "#src/components/list-row";
import { Field } from "#src/components/text-field";
import { SearchField } from "#src/screens/places/place-search";

import { useTyping } from "./use-typing.js";

/** A search stays in the draft until a place is picked, so it cannot be mistaken for an answer. */
export function PlaceControl({ state, hideTitle }) {
  const { title, given, answer, origin, onChange } = state;
  const { error, onBlur, onChangeText } = useTyping(state);

  return (
    <Field label={hideTitle ? undefined : title} error={error}>
      {answer ? (
        <ListRow
          icon="flag"
          title={answer.address}
          caption={answer.miles && `${answer.miles} mi away in a straight line`}
        >
          <IconButton
            icon="x"
            label={`Remove ${answer.address}`}
            onPress={() => onChange(undefined)}
          />
        </ListRow>
      ) : (
        <SearchField
          label={title}
          hideLabel
          typed={typeof given === "string" ? given : ""}
          onType={onChangeText}
          onBlur={onBlur}
          near={origin}
          otherwise="Or clear it. This answer is optional."
          onPick={({ lat, lng, address, isApproximate }) =>
            onChange({ lat, lng, address, location_approximate: isApproximate })
          }
        />
      )}
    </Field>
  );
}
