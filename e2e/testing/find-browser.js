const { existsSync } = require('node:fs');
const which = require('which');

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const OFF_THE_PATH = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of Chrome or Chromium, if there is one. */
exports.findBrowser = function findBrowser() {
  return (
    process.env.CHROME_PATH ||
    COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    OFF_THE_PATH.find((path) => existsSync(path))
  );
};
