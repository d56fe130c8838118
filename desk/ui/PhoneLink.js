import { telUrl } from "@tow/rules";

const PhoneLink = ({ phone }) => (
  <a className="whole" href={telUrl(phone)}>
    {phone}
  </a>
);

export default PhoneLink;
