import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { readProjectFile } from '../../scripts/check-native/projectFiles';
import { nativeServices } from '../../src/services/native/nativeServices';
import { registerBackgroundHandler } from '../../src/services/native/reminderService';

jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../src/services/native/nativeServices', () => ({
  nativeServices: {},
}));
jest.mock('../../src/services/native/reminderService', () => ({
  registerBackgroundHandler: jest.fn(),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

describe('index.js', () => {
  it('registers App with the native services', () => {
    const [registeredName, getComponent] = registerComponent.mock.calls[0];
    const element = getComponent()();
    expect(registeredName).toBe('Pagelight');
    expect(element.type).toBe(App);
    expect(element.props.services).toBe(nativeServices);
  });

  it("registers notifee's background handler", () => {
    expect(registerBackgroundHandler).toHaveBeenCalledTimes(1);
  });

  it('installs crypto.getRandomValues', () => {
    expect(global.crypto.getRandomValues).toBeInstanceOf(Function);
  });

  it.each([
    [
      'android/app/src/main/java/app/pagelight/MainActivity.kt',
      'getMainComponentName(): String =',
    ],
    ['ios/Pagelight/SceneDelegate.swift', 'withModuleName:'],
  ])('registers the component that %s starts', (filePath, prefix) => {
    expect(readProjectFile(filePath)).toContain(`${prefix} "${appName}"`);
  });
});
