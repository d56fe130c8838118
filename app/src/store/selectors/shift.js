/** Only once our server has failed to answer: not having asked yet is not being offline. */
export const selectIsOffline = ({ live }) => live.isReachable === false;

export const selectOnDuty = ({ persisted: { shift } }) => shift.dutyWanted ?? shift.onDuty;

export const selectCompany = ({ persisted }) => persisted.shift.company;
