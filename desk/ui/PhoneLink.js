import { phoneNumbersIn } from "@tow/rules/phoneNumbers";
import { useMemo } from "react";
import { api } from "../store/api.js";
import { useWords } from "../words/useWords.js";

/** A phone number as it was typed. When that holds several, each has a link of its own. */
const PhoneLink = ({ phone }) => {
  const { fleet: words } = useWords();
  const { country } = api.useCompanyQuery().data;
  const numbers = useMemo(() => phoneNumbersIn(phone, country), [phone, country]);
  if (numbers.length === 1) {
    return (
      <a className="whole" href={numbers[0].url}>
        {phone}
      </a>
    );
  }
  return (
    <span className="row">
      {phone}
      {numbers.map(({ label, url }) => (
        <a key={url} href={url}>
          {words.call(label)}
        </a>
      ))}
    </span>
  );
};

export default PhoneLink;
