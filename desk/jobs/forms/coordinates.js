export { formatCoordinates, parseCoordinates } from "@tow/rules";
