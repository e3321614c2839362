const express = require('express');

const metroConfig = require('./serve/metroConfig');

const config = metroConfig(__dirname);
const logFile = process.env.LUBBERLINE_LOG;

// The page asks for the log that `npm run dev -- --log FILE` named.
config.server.enhanceMiddleware = (metro) =>
  express()
    .get('/simulator/log', (_request, response) =>
      logFile
        ? response.set('Cache-Control', 'no-store').sendFile(logFile, { dotfiles: 'allow' })
        : response.sendStatus(204),
    )
    .use(metro);

module.exports = config;
