// npm runs this before it packs the product, and also after every install in a checkout.
if (!process.env.TOWING_INSTALLING) {
  await import("./install.js");
  await import("./buildWeb.js");
}
