function onAndroid({ inExpoGo = false, Version = 34 }) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: 'android', Version } }));
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => inExpoGo }));
  jest.doMock('expo-notifications', () => {
    if (inExpoGo) throw new Error('Removed from Expo Go');
    return {};
  });
  return jest.requireActual('./device');
}

test('Expo Go on Android does without the library that would crash it', async () => {
  const device = onAndroid({ inExpoGo: true });
  device.onReminderOpened(jest.fn())();
  await device.replaceReminders([]);
  expect(await device.readPermission()).toBe('denied');
  expect(device.DEVICE_NOTE).toMatch(/Expo Go/);
});

test('the note names the setting for exact alarms from Android 14 on', () => {
  expect(onAndroid({ Version: 34 }).DEVICE_NOTE).toMatch(/Alarms & reminders/);
  expect(onAndroid({ Version: 33 }).DEVICE_NOTE).not.toMatch(/Alarms & reminders/);
});
