export default () => ({
  "POST /route/eta": { fromLat: 19.43, fromLng: -99.13, toLat: 19.45, toLng: -99.11 },
  "GET /dispatch/nearest": { lat: 19.43, lng: -99.13 },
});
