import { Asset } from "expo-asset";

/** The local address of the viewer's page. It is an asset, so it stays out of the app's bundle. */
export const locateViewerPage = async () => {
  const asset = await Asset.fromModule(require("../../../generated/viewer.html")).downloadAsync();
  return asset.localUri;
};
