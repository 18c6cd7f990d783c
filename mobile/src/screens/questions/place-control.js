import { IconButton } from "#src/components/button";
import { ListRow } from "#src/components/list-row";
import { Field } from "#src/components/text-field";
import { PlaceSearch } from "#src/screens/places/place-search";

export const PlaceControl = ({ state: { title, answer, origin, error, onChange } }) => (
  <Field label={title} error={error}>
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
      <PlaceSearch
        label={title}
        hideLabel
        otherwise="You can also name the place in the description."
        near={origin}
        onPick={({ lat, lng, address }) => onChange({ lat, lng, address })}
      />
    )}
  </Field>
);
