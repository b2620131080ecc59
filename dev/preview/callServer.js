import {createChannel} from './createChannel';

/** Connects the page to the preview server's `endpoint` and calls it with `args`. */
export async function callServer(endpoint, ...args) {
  const socket = new WebSocket(`ws://${location.host}/${endpoint}`);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error(`Cannot connect to ${socket.url}`));
  });
  return createChannel(socket).callRoot(...args);
}
