export const FAKE_SESSION = {
  accessToken: "fake-access-token",
  refreshToken: "fake-refresh-token",
  dataToken: "fake-data-token",
  expiresAt: "2099-01-01T00:00:00.000Z",
};

export const FAKE_DRIVER = {
  id: "00000000-0000-4000-8000-000000000001",
  username: "ana.lopez",
  displayName: "Ana López",
  companyId: "00000000-0000-4000-8000-000000000002",
  active: true,
};

const REFUSALS = {
  401: { code: "invalid_credentials", message: "Invalid username or password" },
  403: { code: "account_disabled", message: "Account disabled, contact dispatch" },
};

/**
 * An axios adapter that signs anyone in with a fixed Session. Set `failure` to 401, 403 or
 * "timeout" to make it fail. Other calls get no answer, as on a phone that has lost its signal.
 */
export const createFakeLogin = ({ now = Date.now } = {}) => {
  const login = {
    failure: null,
    attempts: [],
    adapter: async (config) => {
      if (config.url !== "/auth/login") throw new Error("Network Error");
      login.attempts.push(JSON.parse(config.data));
      if (login.failure === "timeout") throw new Error(`timeout of ${config.timeout}ms exceeded`);
      return {
        status: login.failure ?? 200,
        headers: { "towing-time": new Date(now()).toISOString() },
        data: JSON.stringify(REFUSALS[login.failure] ?? { ...FAKE_SESSION, driver: FAKE_DRIVER }),
        config,
      };
    },
  };
  return login;
};
