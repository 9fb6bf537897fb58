const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// sql.js fetches its WebAssembly module by URL.
config.resolver.assetExts.push("wasm");

module.exports = config;
