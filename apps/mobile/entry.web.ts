// A stack trace taken while this script is still running makes Chromium parse all of it again.
void Promise.resolve().then(() => require('./bundling/start'));
