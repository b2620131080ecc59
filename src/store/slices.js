import {createSlice} from '@reduxjs/toolkit';

function createValueSlice(name) {
  return createSlice({
    name,
    initialState: null,
    reducers: {set: (state, action) => action.payload},
  });
}

export const toastSlice = createValueSlice('toast');

/** Slices that mirror a service's state, each with the event that announces a change. */
export const SERVICE_SLICES = [
  {
    slice: createValueSlice('access'),
    eventName: 'accessChanged',
    readState: ({access}) => access.getStatus(),
  },
  {
    slice: createValueSlice('entitlement'),
    eventName: 'entitlementChanged',
    readState: ({entitlement}) => entitlement.getEntitlement(),
  },
  {
    slice: createValueSlice('indexing'),
    eventName: 'indexingStatusChanged',
    readState: ({indexing}) => indexing.getStatus(),
  },
  {
    slice: createValueSlice('packs'),
    eventName: 'packStatusChanged',
    readState: ({packs}) => packs.getPackStatuses(),
  },
  {
    slice: createValueSlice('scan'),
    eventName: 'scanStatusChanged',
    readState: ({scan}) => ({...scan.getStatus()}),
  },
  {
    slice: createValueSlice('settings'),
    eventName: 'settingsChanged',
    readState: ({settings}) => settings.getSettings(),
  },
];
