/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const missing = Object.values(FILES).filter((file) => !existsSync(join(__dirname, file)));
if (missing.length === 1) throw new Error(`Crash reports need both Firebase files, and ${missing[0]} is missing.`);

/** The two Firebase files, or null. Without them Firebase is neither configured, linked nor loaded. */
module.exports = missing.length === 0 ? FILES : null;
