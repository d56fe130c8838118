const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// On Node 20 the development server misses edits in sibling workspaces unless they are named.
const siblings = ["../rules", "../street-map"].map((folder) => path.resolve(__dirname, folder));
config.watchFolders = [...new Set([...config.watchFolders, ...siblings])];

module.exports = config;
