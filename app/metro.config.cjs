const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// On Node 20 the development server misses edits in sibling workspaces unless they are named.
const siblings = ["../rules", "../street-map"].map((folder) => path.resolve(__dirname, folder));
config.watchFolders = [...new Set([...config.watchFolders, ...siblings])];
// The web build inlines the app's version, and Metro's cache would keep the last release's.
config.cacheVersion = require("../package.json").version;

module.exports = config;
