export default () => ({ "GET /dispatch/places": { q: "Mill Road 400" } });
