import assignmentRoutes from "./assignments/routes.js";
import attentionRoutes from "./attention/routes.js";
import commentRoutes from "./comments/routes.js";
import estimateRoutes from "./estimates/routes.js";
import listRoutes from "./lists/routes.js";
import offerRoutes from "./offers/routes.js";
import orderRoutes from "./orders/routes.js";
import stepRoutes from "./steps/routes.js";

// In the order of a job's life, which is also the order of the reference.
const PARTS = [
  orderRoutes,
  listRoutes,
  offerRoutes,
  stepRoutes,
  estimateRoutes,
  commentRoutes,
  attentionRoutes,
  assignmentRoutes,
];

export default async (app, services) => {
  for (const part of PARTS) app.register(part, services);
};
