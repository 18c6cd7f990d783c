import { formatContact } from "@fourways/domain/phone";

import { AccountLink, PhoneLink } from "#console/components/links.jsx";
import { dotted } from "#console/format.js";

const Party = ({ id, name, role, phone, children }) => (
  <div>
    <p className="row wrap">
      <AccountLink id={id}>{name}</AccountLink>
      <span className="caption">
        {role}{" "}
        {phone && (
          <>
            · <PhoneLink phone={phone} />
          </>
        )}
      </span>
    </p>
    {children}
  </div>
);

const Statement = ({ label, text, fallback }) => (
  <>
    {label && <p className="caption">{label}</p>}
    {text ? <q className="user-text">{text}</q> : <p className="muted">{fallback}</p>}
  </>
);

const PayerLine = ({ payer: { name, company, po_number }, contact, role }) => (
  <p className="row wrap">
    <strong className="user-text">{company}</strong>
    <span className="caption user-text">
      {dotted(role, name, contact && formatContact(contact), po_number && `PO ${po_number}`)}
    </span>
  </p>
);

/** Both sides, each with what it said in any dispute. */
export function PartiesPanel({ job: { request, payer_contact } }) {
  const { trucker, provider, payer, disputes } = request;
  return (
    <section className="panel parties" aria-label="Parties">
      <Party
        id={request.trucker_id}
        name={trucker.display_name}
        role="Driver"
        phone={trucker.phone}
      >
        {payer && (
          <PayerLine
            payer={payer}
            contact={payer_contact}
            role={provider ? "Payer" : "Started paying"}
          />
        )}
        {disputes.map(({ id, reporter, description, automatic }) => (
          <Statement
            key={id}
            label={reporter === "payer" && "From the payer"}
            text={description}
            fallback={
              automatic ? "Said nobody was there when the job was completed." : "Statement erased."
            }
          />
        ))}
      </Party>
      {provider ? (
        <Party
          id={request.provider_id}
          name={provider.business_name}
          role="Provider"
          phone={provider.phone}
        >
          {disputes.map(({ id, response, responded_at }) => (
            <Statement
              key={id}
              text={response}
              fallback={responded_at ? "Responded, with no statement." : "No response."}
            />
          ))}
        </Party>
      ) : (
        <p className="muted">No provider booked · {request.providers_notified} notified</p>
      )}
    </section>
  );
}
