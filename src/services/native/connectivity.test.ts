import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(states: (boolean | null)[]) {
  const reports: boolean[] = [];
  createConnectivity().subscribe(isConnected => reports.push(isConnected));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach(isConnected => emitState({ isConnected } as NetInfoState));
  return reports;
}

test('reports the first state and then only changes', () => {
  expect(collectReports([false, false, true, true, false])).toEqual([
    false,
    true,
    false,
  ]);
});

test('reports an unknown state as connected', () => {
  expect(collectReports([null])).toEqual([true]);
});

test('disables the third-party reachability request', () => {
  createConnectivity();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
