export const truckMarker = ({ lat, lng }) => ({
  id: "truck",
  lat,
  lng,
  icon: "truck",
  tone: "amber",
  label: "The truck",
});

export const baseMarker = ({ base_lat, base_lng }) => ({
  id: "base",
  lat: base_lat,
  lng: base_lng,
  icon: "house",
  tone: "accent",
  label: "Your base",
});
