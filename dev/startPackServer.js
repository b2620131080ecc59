import {readFileSync} from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import {PACKS_DIRECTORY} from '../scripts/packs/buildPacks';
import {listenOnLoopback} from './listenOnLoopback';

function writeFirstHalf(response, data, onWritten) {
  response.writeHead(200, {'Content-Length': data.length});
  response.write(data.subarray(0, data.length / 2), onWritten);
}

const FAULTS = {
  cutOff: (response, data) =>
    writeFirstHalf(response, data, () => response.destroy()),
  stall: (response, data) => writeFirstHalf(response, data),
  captivePage: response =>
    response
      .writeHead(200, {'Content-Type': 'text/html'})
      .end('<html><body>Sign in to this network</body></html>'),
  serverError: response => response.writeHead(503).end(),
  alteredByte(response, data) {
    data[Math.floor(data.length / 2)] ^= 1;
    response.end(data);
  },
};

/** Serves the manifest and packs of `directory` on a free loopback port. */
export async function startPackServer({directory = PACKS_DIRECTORY} = {}) {
  const serveFile = sirv(directory, {dev: true});
  const requestLog = [];
  let fault = null;

  const server = http.createServer((request, response) => {
    requestLog.push(request.url);
    if (fault?.count > 0 && fault.pattern.test(request.url)) {
      fault.count--;
      FAULTS[fault.name](
        response,
        readFileSync(path.join(directory, path.posix.normalize(request.url))),
      );
    } else {
      serveFile(request, response);
    }
  });

  return {
    ...(await listenOnLoopback(server)),
    requestLog,
    /** Applies a fault of FAULTS to the next `count` requests that match `pattern`; null ends it. The default spares the manifest. */
    setFault(name, {pattern = /^(?!\/manifest\.json)/, count = Infinity} = {}) {
      fault = name && {name, pattern, count};
    },
  };
}
