import {setImmediate} from 'node:timers/promises';

export const DIALOG_KINDS = [
  'libraryPermission',
  'notificationPermission',
  'settings',
  'trash',
  'restore',
  'biometric',
  'purchase',
  'subscriptions',
  'share',
];

/**
 * The system's dialogs. An answer is 'confirm' or 'cancel'; 'libraryPermission'
 * also takes 'partial', and 'biometric' takes 'fail'.
 */
export function createDialogs({state, update, events}) {
  const presetAnswers = Object.fromEntries(
    DIALOG_KINDS.map(kind => [kind, 'confirm']),
  );
  const dialogLog = [];
  const openDialogs = [];
  const getOpenDialog = () => openDialogs.at(-1)?.dialog ?? null;

  function waitForAnswer(dialog) {
    return new Promise(resolve => {
      openDialogs.push({dialog, resolve});
      events.emit('dialogChanged', dialog);
    });
  }

  function answerDialog(answer) {
    if (openDialogs.length === 0) {
      throw new Error(`No system dialog is open for answer "${answer}"`);
    }
    openDialogs.pop().resolve(answer);
    events.emit('dialogChanged', getOpenDialog());
  }

  async function showDialog(kind, details) {
    const dialog = {kind, ...details, answer: null};
    const coveredState =
      state.os === 'android' || kind === 'settings' ? 'background' : 'inactive';
    dialogLog.push(dialog);
    update({lifecycleState: coveredState});
    dialog.answer = await (presetAnswers[kind]
      ? setImmediate(presetAnswers[kind])
      : waitForAnswer(dialog));
    if (openDialogs.length === 0) {
      update({lifecycleState: 'active'});
    }
    return dialog.answer;
  }

  return {
    showDialog,
    controls: {
      answerDialog,
      getOpenDialog,
      getDialogLog: kind =>
        dialogLog.filter(dialog => !kind || dialog.kind === kind),
      /** Sets the automatic answer to dialogs of `kind`; null leaves them open until `answerDialog`. */
      setDialogAnswer(kind, answer) {
        if (!DIALOG_KINDS.includes(kind)) {
          throw new Error(`Unknown dialog kind "${kind}"`);
        }
        presetAnswers[kind] = answer;
      },
      async waitForDialog(kind) {
        while (getOpenDialog()?.kind !== kind) {
          await new Promise(resolve => {
            events.on('dialogChanged', function handleChange() {
              events.off('dialogChanged', handleChange);
              resolve();
            });
          });
        }
        return getOpenDialog();
      },
      cancelDialogs() {
        while (openDialogs.length > 0) {
          answerDialog('cancel');
        }
      },
    },
  };
}
