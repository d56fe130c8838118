export const selectLanguage = ({ device }) => device.chosenLanguage ?? device.systemLanguage;

export const selectHour12 = ({ device }) => device.hour12;

export const selectAlertAccess = ({ device }) => device.alertAccess;

export const selectIsBatteryRestricted = ({ device }) => device.isBatteryRestricted;
