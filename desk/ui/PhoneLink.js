import { telUrl } from "@tow/rules";

const PhoneLink = ({ phone }) => <a href={telUrl(phone)}>{phone}</a>;

export default PhoneLink;
