import { integer, listOf, orNull, record, string, time } from "../../http/schemas.js";
import { toIso } from "../../http/times.js";
import { loader } from "../views/related.js";

const undeliveredSince = {
  ...orNull(time),
  description: "The oldest edit or cancellation for which the driver's phone has sent no receipt",
};

const Assignment = record({
  seq: integer,
  driverId: string,
  driverName: string,
  truckId: string,
  unitNumber: { ...string, description: "With `plate`, as it was when the job was accepted" },
  plate: string,
  acceptedAt: time,
  handedOverAt: orNull(time),
  undeliveredSince,
});

export const assignmentSchemas = {
  assignments: { ...listOf(Assignment), description: "Who has held the job, oldest first" },
  undeliveredSince,
};

export const loadAssignments = loader("assignments", (assignments) =>
  assignments
    .innerJoin("drivers", "drivers.id", "driverId")
    .selectAll("assignments")
    .select("displayName as driverName")
    .select((eb) =>
      eb
        .selectFrom("undelivered")
        .select((inner) => inner.fn.min("at").as("at"))
        .whereRef("undelivered.jobId", "=", "assignments.jobId")
        .whereRef("assignmentSeq", "=", "assignments.seq")
        .where("commentId", "is", null)
        .as("undeliveredSince"),
    )
    .orderBy("seq"),
);

const presentAssignment = (assignment) => ({
  seq: assignment.seq,
  driverId: assignment.driverId,
  driverName: assignment.driverName,
  truckId: assignment.truckId,
  unitNumber: assignment.unitNumber,
  plate: assignment.plate,
  acceptedAt: toIso(assignment.acceptedAt),
  handedOverAt: toIso(assignment.handedOverAt),
  undeliveredSince: toIso(assignment.undeliveredSince),
});

export const assignmentFields = (assignments) => ({
  assignments: assignments.map(presentAssignment),
  undeliveredSince: toIso(assignments.at(-1)?.undeliveredSince ?? null),
});
