import { InvalidArgumentError, Option } from "commander";

export const option = (flags, description) => {
  const created = new Option(flags, description);
  return created.env(`TOWING_${created.name().replaceAll("-", "_").toUpperCase()}`);
};

export const wholeNumber = (least, most) => (given) => {
  if (/^\d+$/.test(given) && Number(given) >= least && Number(given) <= most) return Number(given);
  throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
};

export const onOrOff = (given) => {
  if (/^(1|true|yes|on)$/i.test(given)) return true;
  if (/^(0|false|no|off)$/i.test(given)) return false;
  throw new InvalidArgumentError("Give true or false.");
};

export const port = () =>
  option("--port <number>", "the port").argParser(wholeNumber(0, 65_535)).default(8080);
export const data = (folder = "towing-data") =>
  option("--data <folder>", "the data folder").default(folder);
export const databaseUrl = () => option("--database-url <url>", "PostgreSQL, in place of SQLite");
