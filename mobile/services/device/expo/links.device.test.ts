import { buildDirectionsUrl } from '@lotline/core';
import { Linking, Platform } from 'react-native';
import { links } from './links';

test.each([true, false])(
  'canPlaceCalls is %s when the system says so for a tel: link',
  async (canOpen) => {
    Linking.canOpenURL.mockImplementation(async (url) => canOpen && url.startsWith('tel:'));
    expect(await links.canPlaceCalls()).toBe(canOpen);
  },
);

test('directions open this platform’s maps link', async () => {
  await links.openUrl(buildDirectionsUrl({ lat: 1, lon: 2 }, links.mapsPlatform));
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=1,2',
      android: 'google.navigation:q=1,2',
    }),
  );
});
