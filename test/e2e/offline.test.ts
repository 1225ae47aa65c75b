import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { runExport, getHeading } from './support/user-actions';

const isRemoteUrl = (url) => url.hostname !== '127.0.0.1';

test('acceptance check 11: a fresh offline install shows empty History and exports', async ({
  app,
  page,
}) => {
  const remoteUrls = [];
  await page.route(isRemoteUrl, (route) => {
    remoteUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  await page.routeWebSocket(isRemoteUrl, (socket) => remoteUrls.push(socket.url()));
  await app.launchApp();

  await app.getButton('History').click();
  await expect(page.getByText('Nothing here yet.')).toBeVisible();
  await expect(page.getByText('Pick a video or photo to begin.')).toBeVisible();
  await app.getButton('Get started').click();
  await app.pickSample('photo', 'photo');
  await runExport(app);

  await expect(getHeading(app, 'Your photo is ready')).toBeVisible();
  expect(remoteUrls).toEqual([]);
});
