// The system's own windows. Each waits in `state.dialogs` as `{ name, answer(value) }` until a test answers it.

export const openDialog = (state, name, details) =>
  new Promise((resolve) => {
    const dialog = {
      name,
      ...details,
      answer(value) {
        state.dialogs.splice(state.dialogs.indexOf(dialog), 1);
        resolve(value);
      },
    };
    state.dialogs.push(dialog);
  });

// A permission is true, false, or undefined before its dialog.
export function permissionsOf({ platform, state, fault }) {
  let isAsking = false;

  async function request(name) {
    // ReactActivityDelegate.java keeps one listener, so the earlier request would never be answered.
    if (isAsking && platform === 'android')
      fault(`The ${name} permission was requested during another request`);
    isAsking = true;
    state.permissionRequests.push(name);
    state.permissions[name] ??= await openDialog(state, `${name} permission`);
    isAsking = false;
  }

  function read(name) {
    const status = { true: 'granted', false: 'denied' }[state.permissions[name]] ?? 'undetermined';
    return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
  }

  return { read, request: (name) => request(name).then(() => read(name)) };
}

export const dateModules = ({ state }) => ({
  turbo: {
    RNCDatePicker: {
      async open(options) {
        const timestamp = await openDialog(state, 'calendar', options);
        return { action: 'dateSetAction', timestamp, utcOffset: 0 };
      },
      dismiss: () => false,
    },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  },
});
