/** Runs MailDev until standard input closes, which it does however the parent process ends. */
const MailDev = require('maildev');

new MailDev().listen();
process.stdin.on('end', () => process.exit()).resume();
