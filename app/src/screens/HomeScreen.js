import Countdown from "../components/cards/Countdown.js";
import DutySwitch from "../components/cards/DutySwitch.js";
import Estimate from "../components/cards/Estimate.js";
import JobTerms from "../components/cards/JobTerms.js";
import LostJobCards from "../components/cards/LostJobCards.js";
import Stops from "../components/cards/Stops.js";
import { useWords } from "../components/common/useWords.js";
import { useHome } from "../components/home/useHome.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import AppText from "../components/ui/AppText.js";
import Card from "../components/ui/Card.js";
import Chip from "../components/ui/Chip.js";
import Row from "../components/ui/Row.js";
import Banners from "../components/views/Banners.js";
import LinkTiles from "../components/views/LinkTiles.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import ShiftHead from "../components/views/ShiftHead.js";
import { useIsSmallPhone } from "../theme.js";

const HomeScreen = ({ driver }) => {
  const { home: words, status } = useWords();
  const { state, actions } = useHome();
  const { truck, job, offers, duty } = state;
  const isSmallPhone = useIsSmallPhone();
  const isCrowded = isSmallPhone && offers.length > 0 && offers.length + state.notices.length > 1;
  const hasNews = [state.notices, state.banners, state.lastBanners].flat().length > 0;

  const head = truck && (
    <>
      {!isCrowded && <ShiftHead driver={driver} truck={truck} />}
      <DutySwitch onDuty={duty.onDuty} sharing={state.sharing} onPress={duty.toggle} />
    </>
  );

  return (
    <Page
      head={head}
      notices={state.notices}
      isCrowded={isCrowded}
      banners={state.banners}
      news={offers[0]?.offer.id}
      foot={
        <LinkTiles
          screens={["History", "Settings"]}
          onOpen={actions.open}
          onCallDispatch={actions.callDispatch}
        />
      }
    >
      {job && (
        <Card label={words.activeJob(job)} onPress={() => actions.open("ActiveJob")}>
          <Row isSpread>
            <AppText type="strong">{job.reference}</AppText>
            <Chip type="bold" text={status[job.status]} />
          </Row>
          <Estimate eta={state.eta} />
          <JobTerms job={job} now={state.now} />
          <Stops job={job} />
        </Card>
      )}
      {offers.map(({ offer, countdown }) => (
        <Card key={offer.id} label={words.offer(offer)} onPress={() => actions.openOffer(offer)}>
          <Countdown heading={offer.reference} countdown={countdown} />
          <JobTerms job={offer} now={state.now} />
          <Stops job={offer} />
        </Card>
      ))}
      <LostJobCards jobs={state.lostJobs} onOpen={actions.open} />
      <Banners banners={state.lastBanners} />
      {state.idle && <Placeholder {...state.idle} isPlain={isSmallPhone && hasNews} />}
      {duty.isLeaving && (
        <QuestionDialog
          title={words.leaveTitle}
          text={words.leaveText}
          choices={[{ label: words.leave, onPress: duty.leave }]}
          closeLabel={words.stay}
          onClose={duty.stay}
        />
      )}
    </Page>
  );
};

export default HomeScreen;
