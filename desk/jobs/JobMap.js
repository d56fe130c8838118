import { dropoffOf, isActive, pickupOf } from "@tow/rules";
import { markerOf } from "../fleet/words.js";
import MapBox from "../ui/MapBox.js";
import { api } from "../store/api.js";

const JobMap = ({ job }) => {
  const { data: way, error } = api.useRouteQuery(job.id, { refetchOnMountOrArgChange: true });
  const stops = [
    { kind: "pickup", label: "Pickup", ...pickupOf(job) },
    { kind: "dropoff", label: "Drop-off", ...dropoffOf(job) },
  ];
  const isTracked = isActive(job.status) && job.driver?.position;
  return (
    <>
      <MapBox
        label="The job's route"
        stops={stops}
        trucks={isTracked ? [markerOf(job.driver)] : []}
        route={way?.points}
        track={way?.track}
        fitKey={JSON.stringify(stops)}
      />
      {error && <small className="error">The route could not be refreshed. {error.message}</small>}
    </>
  );
};

export default JobMap;
