import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Banner from "../ui/Banner.js";
import Card from "../ui/Card.js";
import Stops from "./Stops.js";

const LostJobCards = ({ jobs, onOpen }) => {
  const { lostJob: words, jobNamed } = useWords();
  return jobs.map((job) => (
    <Card
      key={job.id}
      label={`${jobNamed(job)}. ${words.title}`}
      onPress={() => onOpen("LostJob", { jobId: job.id })}
    >
      <AppText type="strong">{job.reference}</AppText>
      <Banner title={words.title} text={words.text} />
      <Stops job={job} />
    </Card>
  ));
};

export default LostJobCards;
