export const driverRoom = (driverId) => `driver:${driverId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;
export const keyRoom = (keyId) => `key:${keyId}`;
export const dispatchRoom = (companyId) => `dispatch:${companyId}`;
