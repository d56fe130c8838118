export default ({ driver }) => ({
  "POST /auth/login": { username: driver.username, password: driver.password },
  "POST /auth/refresh": { refreshToken: driver.refreshToken },
  "POST /auth/logout": { refreshToken: "ended long ago" },
  "PUT /me/duty": { onDuty: true },
  "POST /dispatch/drivers": {
    username: `${driver.username}2`,
    password: "a new password",
    displayName: "L",
  },
  "PATCH /dispatch/drivers/{id}": { displayName: "Ana L." },
  "POST /trucks/{id}/detach": { chosenAt: new Date().toISOString() },
  "PATCH /dispatch/company": { phone: "555 0100" },
  "POST /dispatch/trucks": { unitNumber: "T-2", plate: "TOW-2", type: "heavy" },
  "PATCH /dispatch/trucks/{id}": { plate: "TOW-3" },
});
