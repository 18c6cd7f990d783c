import { formatPhone } from "@fourways/domain/phone";
import { Link } from "react-router";

export const AccountLink = ({ id, children }) => (
  <Link to={`/accounts/${id}`}>
    <bdi>{children}</bdi>&nbsp;›
  </Link>
);

export const JobLink = ({ id, number }) => (
  <Link to={`/jobs/${id}`}>{number ? `Job ${number}` : "Open job"}&nbsp;›</Link>
);

export const PhoneLink = ({ phone }) => (
  <a className="phone-link" href={`tel:${phone}`}>
    {formatPhone(phone)}
  </a>
);
