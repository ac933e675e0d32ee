import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from './crash-reports';

const mockLoaded = jest.fn();
const mockRecordError = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return { getCrashlytics: () => 'instance', recordError: mockRecordError };
});

test('Crashlytics is loaded only in a build that has the Firebase files', () => {
  const error = new Error('A screen broke');
  startCrashReports();
  reportCrash(error);
  expect(mockLoaded).not.toHaveBeenCalled();

  Constants.expoConfig!.extra!.crashReports = true;
  reportCrash(error);
  expect(mockRecordError).toHaveBeenCalledWith('instance', error);
});
