// Installs and builds whatever is missing or stale. npm also runs it before it packs the product,
// and after every install in a checkout, including the one that this starts.
// A build for phones needs neither.
if (!process.env.TOWING_INSTALLING && !process.env.EAS_BUILD) {
  await import("./install.js");
  await import("./buildWeb.js");
}
