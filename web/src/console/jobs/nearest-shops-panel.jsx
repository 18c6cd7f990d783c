import { formatMiles } from "@fourways/mobile/design/format";

import { AccountLink, PhoneLink } from "#console/components/links.jsx";
import { dotted } from "#console/format.js";
import { Panel } from "#shared/components/panel.jsx";

const describeShop = (shop) =>
  dotted(
    shop.is_verified ? "Verified" : "Not verified",
    !shop.available && "Off duty",
    shop.miles > shop.radius_miles && `Past its ${shop.radius_miles} mi radius`,
    shop.has_passed && "Passed",
  );

export const NearestShopsPanel = ({ job: { request, nearest_providers } }) => (
  <Panel variant={request.status === "open" ? "attention" : "leading"} title="Nearest shops">
    <p className="caption">
      {nearest_providers.length > 0
        ? "A shop can quote once it's available and the truck is inside its radius."
        : "No shop offers this service yet. Call the driver."}
    </p>
    <ul className="divided">
      {nearest_providers.map((shop) => (
        <li key={shop.id}>
          <AccountLink id={shop.id}>{shop.business_name}</AccountLink>
          <p className="row spread">
            <PhoneLink phone={shop.phone} />
            <strong>{formatMiles(shop.miles)}</strong>
          </p>
          <p className="caption">{describeShop(shop)}</p>
        </li>
      ))}
    </ul>
  </Panel>
);
