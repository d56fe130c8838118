import { StackActions } from "@react-navigation/native";

const ACTIVE_JOB = "ActiveJob";

/**
 * Overrides for the stack's router. However a job became ours (an accept, a sign-in, a launch, a
 * lost answer), it opens over Home in the render that adds its routes, so Home never shows first.
 */
export const openingActiveJob = (router) => {
  const open = (state, options) => {
    const home = { ...state, index: 0, routes: state.routes.slice(0, 1) };
    // With no job there is no such route, and the router gives null.
    return router.getStateForAction(home, StackActions.push(ACTIVE_JOB), options) ?? state;
  };

  return {
    getInitialState: (options) => open(router.getInitialState(options), options),
    getStateForRouteNamesChange: (before, options) => {
      const state = router.getStateForRouteNamesChange(before, options);
      const isSameJob =
        before.routeNames.includes(ACTIVE_JOB) && !options.routeKeyChanges.includes(ACTIVE_JOB);
      return isSameJob ? state : open(state, options);
    },
  };
};
