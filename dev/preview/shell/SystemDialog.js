import {LibraryAccessChoice, NotificationAccessChoice} from './choices';

const MAX_THUMBNAIL_COUNT = 4;

const describeCount = ({assetIds}) =>
  assetIds.length === 1 ? 'this item' : `${assetIds.length} items`;

// `answers` maps each answer of the dialog to its button's label.
const DIALOGS = {
  libraryPermission: () => ({
    title: 'Allow Rollsift to access photos and videos on this device?',
    answers: {
      partial: 'Allow limited access',
      confirm: 'Allow all',
      cancel: 'Don’t allow',
    },
  }),
  notificationPermission: () => ({
    title: 'Allow Rollsift to send you notifications?',
    answers: {confirm: 'Allow', cancel: 'Don’t allow'},
  }),
  settings: () => ({
    title: 'System settings for Rollsift',
    answers: {confirm: 'Back to Rollsift'},
  }),
  trash: (dialog, os) =>
    os === 'ios'
      ? {
          title: `Allow Rollsift to delete ${describeCount(dialog)}?`,
          body: 'They stay in Recently Deleted for 30 days.',
          answers: {confirm: 'Delete', cancel: 'Don’t allow'},
        }
      : {
          title: `Allow Rollsift to move ${describeCount(dialog)} to the trash?`,
          answers: {confirm: 'Allow', cancel: 'Deny'},
        },
  restore: dialog => ({
    title: `Allow Rollsift to move ${describeCount(dialog)} out of the trash?`,
    answers: {confirm: 'Allow', cancel: 'Deny'},
  }),
  biometric: ({prompt}) => ({
    title: prompt.title,
    body: 'Use your fingerprint, face or screen lock.',
    answers: {
      confirm: 'Authenticate',
      fail: 'Fail to authenticate',
      cancel: prompt.cancel,
    },
  }),
  purchase: ({offer}) => ({
    title: `Rollsift Pro, ${offer.productId}: ${offer.price}`,
    body: 'This is a test store. You will not be charged.',
    answers: {confirm: 'Buy', cancel: 'Cancel'},
  }),
  subscriptions: () => ({
    title: 'Subscriptions',
    body: 'On a phone, the store’s own page opens here.',
    answers: {confirm: 'Done'},
  }),
  share: ({path, mimeType}) => ({
    title: `Share ${path.split('/').at(-1)}`,
    body: mimeType,
    answers: {confirm: 'Share', cancel: 'Cancel'},
  }),
};

export default function SystemDialog({device}) {
  const {dialog, state, controls} = device;
  const {title, body, answers} = DIALOGS[dialog.kind](dialog, state.os);
  return (
    <div className="scrim">
      <div className="system-dialog" role="alertdialog" aria-label={title}>
        <h2>{title}</h2>
        {body && <p>{body}</p>}
        {dialog.assetIds && (
          <div className="thumbnails">
            {dialog.assetIds.slice(0, MAX_THUMBNAIL_COUNT).map(assetId => (
              <img
                key={assetId}
                alt=""
                src={`/thumbnail?${new URLSearchParams({assetId, maxSide: 400})}`}
              />
            ))}
          </div>
        )}
        {dialog.kind === 'settings' && (
          <div className="system-settings">
            <LibraryAccessChoice device={device} />
            <NotificationAccessChoice device={device} />
          </div>
        )}
        {Object.entries(answers).map(([answer, label]) => (
          <button
            key={answer}
            className="answer"
            onClick={() => controls.answerDialog(answer)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
