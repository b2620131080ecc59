import {mapValues} from 'es-toolkit';
import {callServer} from '../callServer';
import VideoPlayer from './VideoPlayer';

const createUrl = (pathname, query) =>
  `${location.origin}${pathname}?${new URLSearchParams(query)}`;

function withSyncSubscribe(member) {
  if (!member.subscribe) {
    return member;
  }
  return {
    ...member,
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = member.subscribe(
        value => void (isSubscribed && listener(value)),
      );
      return () => {
        isSubscribed = false;
        subscription.then(unsubscribe => unsubscribe());
      };
    },
  };
}

/** The server's Node platform, with local versions of the members that are synchronous or draw. */
export async function connectPlatform({onLayoutDirection}) {
  const {platform: remotePlatform, state} = await callServer('app', {
    stateChanged: changes => void Object.assign(state, changes),
  });
  const platform = mapValues(remotePlatform, withSyncSubscribe);
  const {files, gallery, lifecycle} = platform;

  return {
    ...platform,
    views: {VideoPlayer},
    clock: {now: () => Date.now() + state.clockOffsetMs},
    files: {...files, getUri: path => createUrl('/file', {path})},
    lifecycle: {...lifecycle, getState: () => state.lifecycleState},
    locale: {
      getLanguageTags: () => state.languageTags,
      setLayoutDirection: async direction => onLayoutDirection(direction),
    },
    gallery: {
      ...gallery,
      getImageUri: ({assetId, modifiedAt}, maxSide) =>
        createUrl('/thumbnail', {
          assetId,
          modifiedAt,
          maxSide: Math.round(maxSide),
        }),
      async getPlaybackUri(assetId) {
        await gallery.getPlaybackUri(assetId);
        return createUrl('/original', {assetId});
      },
    },
  };
}
