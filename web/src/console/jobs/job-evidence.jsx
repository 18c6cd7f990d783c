import { isAtPin } from "@fourways/domain/endings";
import { milesBetween } from "@fourways/domain/geo";
import { formatInZone, formatJobTime } from "@fourways/domain/job-time";
import { isPositionLive } from "@fourways/domain/tracking";
import { formatAge, formatMiles } from "@fourways/mobile/design/format";
import { Truck, Wrench } from "lucide-react";

import { API_ROOT } from "#console/api.js";
import { MapCard } from "#shared/components/map-card.jsx";
import { Fact, Panel } from "#shared/components/panel.jsx";
import { Photo } from "#shared/components/photo.jsx";

import { listLocatedEvents } from "./history-panel.jsx";

export function JobMap({ job: { request, events }, now }) {
  const position = request.provider_position;
  const truck = { lat: request.lat, lng: request.lng };
  const markers = [
    { ...truck, label: "The truck", tone: "amber", icon: Truck },
    ...listLocatedEvents(events).map((event, index) => ({
      ...(isAtPin(request, event.position) ? truck : event.position),
      label: `${index + 1}: ${event.description}`,
      number: index + 1,
      isBadge: isAtPin(request, event.position),
    })),
  ];
  if (position) {
    const tone = isPositionLive(position, now) ? "accent" : "muted";
    markers.push({ ...position, label: "The service truck", tone, icon: Wrench });
  }

  return (
    <>
      <MapCard markers={markers} />
      {position && (
        <p className="caption">
          Service truck: {formatMiles(milesBetween(request, position))} out, seen{" "}
          {formatAge(position.recorded_at, now)}
        </p>
      )}
    </>
  );
}

export const JobPhoto = ({ storageKey, ...props }) => (
  <Photo path={`${API_ROOT}/photos/${storageKey}`} size="thumb" {...props} />
);

export const JobPhotos = ({ request }) =>
  request.photos.length > 0 && (
    <div className="photo-grid">
      {request.photos.map(({ id, storage_key, kind, created_at }) => {
        const author = kind === "request" ? "Driver" : "Provider";
        const caption = `${author}, ${formatInZone(created_at, request.time_zone, "clock")}`;
        return (
          <JobPhoto
            key={id}
            storageKey={storage_key}
            label={`${author}'s photo`}
            caption={caption}
          />
        );
      })}
    </div>
  );

export function RequestPanel({ request }) {
  const { own_words, scheduled_for, facts, extras, ending_note, rating } = request;
  const details = [
    ["Scheduled for", scheduled_for && formatJobTime(scheduled_for, request.time_zone)],
    ["Truck", request.trucker.truck_unit],
    ...facts.map(({ label, value }) => [label, value]),
    ...extras.map(({ status, description }) => [`Extra work, ${status}`, description]),
    ["Why it ended", ending_note],
    [`Rated ${rating?.stars} of 5`, rating?.comment],
  ].filter(([, value]) => value);

  return (
    <Panel title="Details">
      {own_words && <q className="user-text">{own_words}</q>}
      <div className="fact-grid">
        {details.map(([label, value], index) => (
          <Fact key={index} label={label}>
            {value}
          </Fact>
        ))}
      </div>
    </Panel>
  );
}
