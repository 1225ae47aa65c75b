import { launchTestApp } from '../../test/test-app';

it('keeps every change across launches', async () => {
  const app = await launchTestApp();
  await app.stores.settings.updateSettings({ defaultQuality: 32 });
  await app.stores.settings.updateSettings({ tipDismissed: true });

  const { stores } = await app.relaunchApp();

  expect(stores.settings.state).toMatchObject({ defaultQuality: 32, tipDismissed: true });
});

it('reverts a change that could not be saved', async () => {
  const { services, stores } = await launchTestApp();
  jest.spyOn(services.database, 'executeSql').mockRejectedValue(new Error('disk is full'));

  await expect(stores.settings.updateSettings({ defaultQuality: 32 })).rejects.toThrow('disk');

  expect(stores.settings.state.defaultQuality).toBe('best');
});
