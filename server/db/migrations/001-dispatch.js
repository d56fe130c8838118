import { PostgresAdapter, sql } from "kysely";

// Only types that mean the same on both databases: times are epoch milliseconds, flags 0 or 1.
const TYPES = { text: "text", int: "integer", time: "bigint", real: "double precision" };

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A column is a type, or `>table` for a reference to its id; a final `?` allows null. */
const createTable = (db, name, primaryKey, columns) => {
  const bytes = isPostgres(db) ? "bytea" : "blob";
  let table = db.schema.createTable(name);
  for (const [column, shape] of Object.entries(columns)) {
    const [, isReference, type, isOptional] = shape.match(/^(>?)(\w+)(\??)$/);
    table = table.addColumn(column, isReference ? "text" : (TYPES[type] ?? bytes), (builder) => {
      const checked = isOptional ? builder : builder.notNull();
      return isReference ? checked.references(`${type}.id`) : checked;
    });
  }
  return table.addPrimaryKeyConstraint(`${name}_key`, primaryKey).execute();
};

const createFleet = async (db) => {
  await createTable(db, "companies", ["id"], { id: "text", name: "text", keyHash: "text" });
  await createTable(db, "drivers", ["id"], {
    id: "text",
    companyId: ">companies",
    username: "text",
    usernameKey: "text",
    displayName: "text",
    passwordHash: "text",
    active: "int",
  });
  await createTable(db, "trucks", ["id"], {
    id: "text",
    companyId: ">companies",
    unitNumber: "text",
    unitKey: "text",
    plate: "text",
    type: "text",
    attachedDriverId: ">drivers?",
    attachedAt: "time?",
  });
};

const createAccess = async (db) => {
  await createTable(db, "sessions", ["id"], {
    id: "text",
    driverId: ">drivers",
    refreshHash: "text",
    dataHash: "text",
    usedAt: "time",
    onDuty: "int",
  });
  await createTable(db, "accessTokens", ["hash"], {
    hash: "text",
    sessionId: ">sessions",
    expiresAt: "time",
  });
  await createTable(db, "loginAttempts", ["key"], { key: "text", count: "int", endsAt: "time" });
  await createTable(db, "firstAnswers", ["companyId", "key"], {
    companyId: ">companies",
    key: "text",
    answer: "text",
    createdAt: "time",
  });
};

const createJobs = async (db) => {
  await createTable(db, "jobs", ["id"], {
    id: "text",
    companyId: ">companies",
    seq: "int",
    revision: "int",
    reference: "text",
    status: "text",
    assignedDriverId: ">drivers?",
    truckId: ">trucks?",
    pickupLat: "real",
    pickupLng: "real",
    pickupAddress: "text",
    dropLat: "real",
    dropLng: "real",
    dropAddress: "text",
    vehicleDesc: "text",
    notes: "text",
    offerExpiresAt: "time",
    etaSeconds: "int?",
    etaApproximate: "int?",
    etaUpdatedAt: "time?",
    cancelReason: "text?",
    unansweredSeq: "int?",
    createdAt: "time",
    updatedAt: "time",
    endedAt: "time?",
  });
  await createTable(db, "offers", ["jobId", "driverId"], {
    jobId: ">jobs",
    driverId: ">drivers",
    state: "text",
    reason: "text?",
    expiresAt: "time",
  });
  await createTable(db, "events", ["jobId", "seq"], {
    jobId: ">jobs",
    seq: "int",
    id: "text",
    driverId: ">drivers?",
    clientEventId: "text",
    fromStatus: "text",
    toStatus: "text",
    at: "time",
    receivedAt: "time",
    lat: "real?",
    lng: "real?",
  });
};

const createJobPapers = async (db) => {
  await createTable(db, "comments", ["jobId", "seq"], {
    jobId: ">jobs",
    seq: "int",
    id: "text",
    authorType: "text",
    authorId: "text",
    body: "text",
    sentAt: "time",
    receivedAt: "time",
  });
  await createTable(db, "waybills", ["id"], {
    id: "text",
    jobId: ">jobs",
    version: "int",
    issuedAt: "time",
    mimeType: "text",
    sizeBytes: "int",
    bytes: "bytes",
  });
  await createTable(db, "shareLinks", ["hash"], { hash: "text", jobId: ">jobs", revoked: "int" });
};

const createPoints = (db) =>
  createTable(db, "points", ["driverId", "id"], {
    driverId: "text",
    id: "text",
    jobId: "text?",
    lat: "real",
    lng: "real",
    speed: "real?",
    heading: "real?",
    accuracyM: "real",
    recordedAt: "time",
  });

const createIndexes = async (db) => {
  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns);
  const indexes = [
    index("one_truck_a_driver", "trucks", ["attachedDriverId"]).unique(),
    index("one_active_job_a_driver", "jobs", ["assignedDriverId"])
      .unique()
      .where(sql.ref("endedAt"), "is", null),
    index("one_duty_a_driver", "sessions", ["driverId"]).unique().where(sql.ref("onDuty"), "=", 1),
    index("one_event_a_status", "events", ["jobId", "toStatus"]).unique(),
    index("one_event_a_client_id", "events", ["driverId", "clientEventId"]).unique(),
    index("one_comment_a_client_id", "comments", ["authorId", "id"]).unique(),
    index("companies_by_key", "companies", ["keyHash"]).unique(),
    index("drivers_by_username", "drivers", ["usernameKey"]).unique(),
    index("drivers_by_company", "drivers", ["companyId"]),
    index("trucks_by_unit", "trucks", ["companyId", "unitKey"]).unique(),
    index("sessions_by_refresh", "sessions", ["refreshHash"]).unique(),
    index("sessions_by_data", "sessions", ["dataHash"]).unique(),
    index("sessions_by_driver", "sessions", ["driverId"]),
    index("tokens_by_session", "accessTokens", ["sessionId"]),
    index("jobs_by_seq", "jobs", ["companyId", "seq"]).unique(),
    index("jobs_by_status", "jobs", ["companyId", "status", "seq"]),
    index("jobs_by_update", "jobs", ["companyId", "updatedAt"]),
    index("jobs_by_end", "jobs", ["assignedDriverId", "endedAt"]),
    index("offers_by_driver", "offers", ["driverId", "expiresAt"]),
    index("waybills_by_job", "waybills", ["jobId", "version"]).unique(),
    index("links_by_job", "shareLinks", ["jobId"]),
    index("points_by_driver", "points", ["driverId", "recordedAt"]),
    index("points_by_job", "points", ["jobId", "recordedAt"]).where("jobId", "is not", null),
  ];
  for (const statement of indexes) await statement.execute();
};

// Events too large for NOTIFY pass between servers through this table.
const createAttachments = (db) =>
  sql`create table socket_io_attachments
    (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);

export const up = async (db) => {
  await createFleet(db);
  await createAccess(db);
  await createJobs(db);
  await createJobPapers(db);
  await createPoints(db);
  await createIndexes(db);
  if (isPostgres(db)) await createAttachments(db);
};
