import http from 'node:http';
import sirv from 'sirv';
import {WebSocketServer} from 'ws';
import {DIALOG_KINDS} from '../../device/createDialogs';
import {listenOnLoopback} from '../../listenOnLoopback';
import {createNodePlatform} from '../../platform/createNodePlatform';
import {startPackServer} from '../../startPackServer';
import {createChannel} from '../createChannel';
import {createMediaRoutes} from './createMediaRoutes';

const REMINDER_INTERVAL_MS = 1000;

// A foreign Host header means DNS rebinding, and a foreign Origin means another site's script.
const isLocalRequest = ({headers: {host, origin}}) =>
  /^(127\.0\.0\.1|localhost):\d+$/.test(host) &&
  (origin === undefined || origin === `http://${host}`);

function createRequestHandler(device, bundleDirectory) {
  const routes = createMediaRoutes(device);
  const serveBundle = sirv(bundleDirectory, {dev: true});
  return async (request, response) => {
    if (!isLocalRequest(request)) {
      response.writeHead(403).end();
      return;
    }
    try {
      const {pathname, searchParams} = new URL(request.url, 'http://localhost');
      await (routes[pathname]
        ? routes[pathname](request, response, searchParams)
        : serveBundle(request, response));
    } catch {
      response.statusCode = 404;
      response.end();
    }
  };
}

/**
 * Serves the bundle and `device` on loopback. The app's page connects to /app,
 * which launches the app and kills the previous launch; the panel connects to /panel.
 */
export async function startPreviewServer({device, bundleDirectory, port}) {
  const {controls, events} = device;
  const packServer = await startPackServer();
  const reminderTimer = setInterval(
    device.deliverDueReminder,
    REMINDER_INTERVAL_MS,
  );
  let launch = null;
  DIALOG_KINDS.forEach(kind => controls.setDialogAnswer(kind, null));

  function forwardEvents(socket, listeners) {
    for (const [eventName, listener] of Object.entries(listeners)) {
      events.on(eventName, listener);
      socket.on('close', () => events.off(eventName, listener));
    }
  }

  const endpoints = {
    async '/app'(socket, listeners) {
      await launch?.kill();
      controls.update({lifecycleState: 'active'});
      launch = createNodePlatform(device, {packBaseUrl: packServer.url});
      socket.on('close', launch.kill);
      forwardEvents(socket, listeners);
      return {platform: launch.platform, state: controls.getState()};
    },
    '/panel'(socket, listeners) {
      forwardEvents(socket, listeners);
      return {
        controls,
        state: controls.getState(),
        widgetDirectory: `${device.stateDirectory}/widgets`,
      };
    },
  };

  const server = http.createServer(
    createRequestHandler(device, bundleDirectory),
  );
  const {url, close} = await listenOnLoopback(server, port);
  const sockets = new WebSocketServer({
    server,
    verifyClient: ({req}) =>
      isLocalRequest(req) && Object.hasOwn(endpoints, req.url),
  });
  sockets.on('connection', (socket, request) =>
    createChannel(socket, listeners =>
      endpoints[request.url](socket, listeners),
    ),
  );

  return {
    url,
    packServer,
    async close() {
      clearInterval(reminderTimer);
      await launch?.kill();
      sockets.clients.forEach(socket => socket.terminate());
      await Promise.all([close(), packServer.close()]);
    },
  };
}
