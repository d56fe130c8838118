import { isActive, stopsOf } from "@tow/rules";
import { useSelector } from "react-redux";
import { api } from "../../store/api.js";
import DeskMap from "../../ui/DeskMap.js";
import { useWords } from "../../words/useWords.js";

const JobMap = ({ job }) => {
  const words = useWords();
  const route = api.useRouteQuery(job.id);
  const track = api.useTrackQuery(job.id);
  const position = useSelector(
    ({ positions }) => isActive(job.status) && positions[job.assignedDriverId],
  );
  const { driverId: id, lat, lng, heading } = position || {};
  const stops = stopsOf(job);
  return (
    <>
      <DeskMap
        label={words.job.route}
        stops={stops}
        trucks={position ? [{ id, lat, lng, heading }] : []}
        route={route.data?.points}
        track={track.data}
        fitKey={JSON.stringify(stops)}
      />
      {(route.isError || track.isError) && <small className="error">{words.job.oldRoute}</small>}
    </>
  );
};

export default JobMap;
