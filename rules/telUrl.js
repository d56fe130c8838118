const digitsOf = (text) => text.replace(/\D/g, "");

/** The address that hands a number to the dialler. An extension, after any word, follows a pause. */
export const telUrl = (phone) => {
  const [, plus, number, rest] = phone.match(/^\D*?(\+?)\(?(\d[\d\s().\-–]*)(.*)$/s);
  const extension = rest.match(/^(?:e?xt?[a-zó]*\.?|[#,])\s*(\d+)/i)?.[1];
  return `tel:${plus}${digitsOf(number)}${extension ? `,${extension}` : ""}`;
};
