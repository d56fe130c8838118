import { TRIP } from "../../../testing/client.js";

export default ({ driver }) => ({
  "POST /jobs/{id}/decline": { reason: "Too far" },
  "POST /jobs/{id}/status": { clientEventId: "e1", toStatus: "en_route", lat: 19.4, lng: -99.1 },
  "POST /jobs/{id}/eta": { etaSeconds: 600, approximate: true },
  "POST /jobs/{id}/comments": { id: "c1", body: "[CANCEL REQUEST] Flat tyre" },
  "POST /jobs/{id}/receipts": { revision: 2, readCommentIds: ["c0"] },
  "POST /dispatch/jobs": { ...TRIP, reference: "J-2", offerTo: [driver.id] },
  "PATCH /dispatch/jobs/{id}": { notes: "Gate 2" },
  "POST /dispatch/jobs/{id}/offer": { offerTo: [driver.id] },
  "POST /dispatch/jobs/{id}/steps": { toStatus: "on_scene", reason: "Phoned in" },
  "POST /dispatch/jobs/{id}/reassign": { reason: "Truck broke down" },
  "POST /dispatch/jobs/{id}/cancel": { reason: "Car started" },
  "POST /dispatch/jobs/{id}/corrections": { reason: "Mistyped", client: "AXA" },
  "POST /dispatch/jobs/{id}/comments": { body: "Thank you" },
});
