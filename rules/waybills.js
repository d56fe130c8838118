/** The types that a waybill may have, each with its file extension. */
export const WAYBILL_EXTENSIONS = {
  "application/pdf": "pdf",
  "image/png": "png",
  "image/jpeg": "jpg",
};
