import { FakeBilling } from '../shared/FakeBilling';

const STORAGE_KEY = 'fakeStore';
const storedJson = sessionStorage.getItem(STORAGE_KEY);

/** Like a store account, it outlives the app's data. Closing the tab resets it. */
export const browserBilling = new FakeBilling(
  storedJson === null ? undefined : JSON.parse(storedJson),
);

browserBilling.state.subscribeToValue(state =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
);
