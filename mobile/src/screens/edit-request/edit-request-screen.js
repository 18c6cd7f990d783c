import { isRelocation } from "@fourways/domain/request-edit";
import { isRoadQuestion, omitRoadAnswers } from "@fourways/domain/service-types/common-questions";
import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { goBack, Header } from "#src/components/header";
import { ErrorNotice } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { ConfirmSheet } from "#src/components/sheet";
import { EmptyState } from "#src/components/states";
import { FieldError } from "#src/components/text-field";
import { countOf } from "#src/design/format";
import { isAboutQuotes } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";
import { useEditRequest } from "#src/hooks/use-inquiries";
import { useRequest } from "#src/hooks/use-requests";
import { useSavedValue } from "#src/hooks/use-saved-value";
import { useServiceType } from "#src/hooks/use-service-types";
import { AddedPhotos } from "#src/screens/photos/added-photos";
import { MoreDetails } from "#src/screens/questions/more-details";
import { Question } from "#src/screens/questions/question";
import { questionStates } from "#src/screens/questions/question-states";
import { RoadQuestions } from "#src/screens/questions/road-questions";
import { isGone, RequestFallback } from "#src/screens/request/request-fallback";
import { pickChangedFields } from "#src/services/changed-fields";

import { PinEditor } from "./pin-editor.js";

const TITLE = "Edit request";

export function EditRequestScreen() {
  const query = useRequest(useLocalSearchParams().id);
  if (!query.data || isGone(query)) return <RequestFallback title={TITLE} query={query} />;
  if (query.data.status === "open") return <EditForm request={query.data} />;
  return (
    <Screen header={<Header title={TITLE} />}>
      <EmptyState
        icon="lock"
        tone="muted"
        title="This request is no longer open"
        message="Once it's booked, tell the provider about any change in the chat."
      >
        <Button label="Back to the request" variant="secondary" size="compact" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** JSON drops `undefined`, and the API removes an answer that is null. */
const withNulls = (answers) =>
  Object.fromEntries(Object.entries(answers).map(([key, value]) => [key, value ?? null]));

function EditForm({ request }) {
  const type = useServiceType(request.service_type);
  const edit = useEditRequest(request.id);
  const offline = useIsOffline();
  const scrollRef = useRef(null);
  const [hasTried, setTried] = useState(false);
  // Only what was edited is kept, so an answer given meanwhile on another phone stays.
  const [edits, setEdits] = useSavedValue(`request-edit/${request.id}`, {});
  const [pin, setPin] = useState(null);
  const [searchText, setSearchText] = useState("");

  const place = pin ?? request;
  const savedAnswers = isRelocation(request, place)
    ? omitRoadAnswers(request.answers)
    : request.answers;
  const given = { ...savedAnswers, ...edits };
  const setAnswers = (answers) => setEdits(withNulls(pickChangedFields(answers, savedAnswers)));
  const states = questionStates(type, {
    given,
    origin: place,
    errors: {},
    onAnswer: (key, value) => setAnswers({ ...given, [key]: value }),
  });
  const detailStates = states.filter(({ question }) => !isRoadQuestion(question));
  const labelsToFix = [
    searchText.trim() && "Location",
    ...states.map(({ error, question }) => error && question.label),
  ].filter(Boolean);

  function movePin({ roadAnswers, ...nextPin }) {
    const keptEdits = isRelocation(place, nextPin) ? omitRoadAnswers(edits) : edits;
    setEdits({ ...keptEdits, ...roadAnswers });
    setPin(nextPin);
  }

  function saveChanges({ keep_quotes }) {
    Keyboard.dismiss();
    setTried(true);
    if (labelsToFix.length > 0) return;

    const location = pin && {
      lat: pin.lat,
      lng: pin.lng,
      address: pin.address,
      location_approximate: pin.isApproximate,
    };
    const onSuccess = () => {
      setEdits(undefined);
      goBack();
    };
    edit.mutate({ answers: edits, ...location, keep_quotes }, { onSuccess });
  }

  const footer = (
    <>
      {hasTried && labelsToFix.length > 0 && (
        <FieldError message={`Still to fix: ${labelsToFix.join(", ")}`} />
      )}
      <ErrorNotice error={!isAboutQuotes(edit.error) && edit.error} />
      <Button
        label="Save changes"
        busy={edit.isPending}
        offline={offline}
        onPress={() => saveChanges({ keep_quotes: true })}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={TITLE} subtitle={request.service_label} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {detailStates
        .filter(({ question }) => !question.folded)
        .map((state) => (
          <Question key={state.question.key} state={state} />
        ))}
      <Deferred>
        <MoreDetails states={detailStates.filter(({ question }) => question.folded)} />
        <AddedPhotos request={request} />
        <PinEditor
          request={request}
          pin={pin}
          search={{ value: searchText, onChange: setSearchText }}
          showsError={hasTried}
          scrollTo={(y) => scrollRef.current.scrollTo({ y })}
          onChange={movePin}
        />
        <RoadQuestions answers={given} onChange={setAnswers} errors={{}} address={place.address} />
      </Deferred>
      {isAboutQuotes(edit.error) && (
        <ConfirmSheet
          title={`Withdraw ${countOf(edit.error.quotes, "quote")}?`}
          message="A quote is a price for the request as it was. We'll tell the providers what changed, so they can quote again."
          confirm={{
            label: "Save and withdraw",
            variant: "danger",
            offline,
            onPress: () => saveChanges({ keep_quotes: false }),
          }}
          onClose={edit.reset}
        />
      )}
    </Screen>
  );
}
