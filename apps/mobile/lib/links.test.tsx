import fs from 'node:fs';
import path from 'node:path';
import { renderRouter } from 'expo-router/testing-library';
import { act } from 'react';
import * as nativeIntent from '@/app/+native-intent';

const Screen = () => null;
const routes = {
  '+native-intent': nativeIntent,
  index: Screen,
  '(open)/magic/[token]': Screen,
  'candidates/[id]/index': Screen,
};

test.each([
  ['https://hiring.example.com/app/magic/a_b-C', '/magic/a_b-C'],
  ['https://hiring.example.com/app/candidates/7?tab=offer', '/candidates/7?tab=offer'],
  ['hiring://candidates/7?tab=offer', '/candidates/7?tab=offer'],
])('%s opens its screen', async (url, screen) => {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const app = renderRouter(routes);
  await act(async () => listen.mock.lastCall[1]({ url }));
  expect(app.getPathnameWithParams()).toBe(screen);
});

test('no screen’s path starts with "app", which a release build would cut off as its base', () => {
  const files = fs.readdirSync(path.join(__dirname, '../app'), { recursive: true });
  expect(files.filter((file) => /^(\(\w+\).)*app/.test(file))).toEqual([]);
});
