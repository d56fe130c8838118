import { PDF, pointAt } from "../../../testing/client.js";

export default ({ job }) => ({
  "POST /locations/batch": { points: [pointAt(Date.now(), { jobId: job.id })] },
  "POST /dispatch/jobs/{id}/waybills": PDF,
});
