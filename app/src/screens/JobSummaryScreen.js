import { View } from "react-native";
import Facts from "../components/cards/Facts.js";
import { endingOf } from "../components/cards/HistoryRow.js";
import JobTerms from "../components/cards/JobTerms.js";
import Stops from "../components/cards/Stops.js";
import Timeline from "../components/cards/Timeline.js";
import { useWords } from "../components/common/useWords.js";
import { useJobSummary } from "../components/history/useJobSummary.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import StatusText from "../components/ui/StatusText.js";
import Header from "../components/views/Header.js";
import LinkTiles from "../components/views/LinkTiles.js";
import Page from "../components/views/Page.js";
import Thread from "../components/views/Thread.js";
import { ICON, RADIUS, SPACE, TARGET, themed, useIsSmallPhone } from "../theme.js";

const JobSummaryScreen = ({ job }) => {
  const styles = useStyles();
  const words = useWords();
  const { state, actions } = useJobSummary(job);
  const { thread, links, hasThreadFailed } = state;
  const isSmallPhone = useIsSmallPhone();
  const ending = words.history.endings[endingOf(job)];
  return (
    <Page
      head={<Header title={ending} onBack={actions.back} />}
      notices={state.notices}
      scroller={state.scroller}
      foot={
        links && (
          <LinkTiles screens={links} onOpen={actions.open} onCallDispatch={actions.callDispatch} />
        )
      }
      contentStyle={styles.content}
    >
      <View style={[styles.top, isSmallPhone && styles.low]}>
        <AppText type="figure" color="onAction" center>
          {job.reference}
        </AppText>
      </View>
      <View style={styles.card}>
        <JobTerms job={job} />
        <Stops job={job} />
        <Facts
          facts={[
            [words.vehicle, job.vehicleDesc],
            [words.notes, job.notes],
            [words.receivedBy, job.receivedBy],
            [words.history.reasons[endingOf(job)], job.cancelReason],
          ]}
        />
        <Timeline
          steps={state.steps}
          ending={job.status === "cancelled" && { name: ending, at: job.endedAt }}
        />
      </View>
      {(thread.length > 0 || hasThreadFailed) && (
        <View style={styles.thread}>
          <AppText role="heading" type="title" color="action">
            {words.comments.title}
          </AppText>
          <Thread
            thread={thread}
            driverId={state.driverId}
            refOf={state.refOf}
            onRetry={actions.retryComments}
          />
          {hasThreadFailed && (
            <>
              <StatusText icon="cloud-off" text={words.history.threadFailed} />
              <Button label={words.retry} look="outline" onPress={actions.reload} />
            </>
          )}
        </View>
      )}
    </Page>
  );
};

const useStyles = themed((colors) => ({
  content: { gap: 0, paddingTop: SPACE.xs, paddingHorizontal: 0 },
  top: {
    padding: SPACE.xl,
    paddingBottom: ICON.ring,
    borderBottomLeftRadius: TARGET.least,
    borderBottomRightRadius: TARGET.least,
    backgroundColor: colors.action,
  },
  low: { paddingTop: SPACE.s, paddingBottom: TARGET.row + SPACE.s },
  card: {
    gap: SPACE.s,
    marginTop: -TARGET.row,
    marginHorizontal: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
  thread: { gap: SPACE.m, padding: SPACE.l, paddingBottom: 0 },
}));

export default JobSummaryScreen;
